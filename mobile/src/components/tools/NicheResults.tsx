import { useTranslation } from 'react-i18next';
import type { NicheAnswers } from '../../domain/tools/nicheQuestions';
import { suggestNiches, type NicheSuggestion } from '../../domain/tools/suggestNiches';
import { openTab, useRootNavigation } from '../../navigation/useRootNavigation';
import { StepHeading } from '../onboarding/StepHeading';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { NicheCard } from './NicheCard';
import { useToolContext } from './useToolContext';

export function NicheResults({ answers }: { answers: NicheAnswers }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const suggestions = suggestNiches(answers, useToolContext());
  const { audience, goal } = answers;
  const skill = answers.skill.trim();
  const area = t(`tools.nicheFinder.skillArea.${answers.skillArea}`);
  const answerLabels = [
    skill || area,
    t(`tools.nicheFinder.audience.${audience}.label`),
    t(`tools.nicheFinder.goal.${goal}.label`),
  ];

  function listReasons({ skillMatch, suitsAudience, suitsGoal }: NicheSuggestion): string[] {
    return [
      t(`tools.nicheFinder.skillReason.${skillMatch}`, { skill, area }),
      ...(suitsAudience ? [t(`tools.nicheFinder.audienceReason.${audience}`)] : []),
      ...(suitsGoal ? [t(`tools.nicheFinder.goalReason.${goal}`)] : []),
    ];
  }

  const header = (
    <StackHeader title={t('tools.nicheFinder.title')}>
      <Button
        variant="text"
        label={t('common.done')}
        onPress={() => openTab(navigation, 'Today')}
      />
    </StackHeader>
  );

  return (
    <Screen header={header}>
      <StepHeading
        title={t('tools.nicheFinder.results.title')}
        subtitle={answerLabels.join(' · ')}
      />
      {suggestions.map((suggestion, index) => (
        <NicheCard
          key={suggestion.name}
          suggestion={suggestion}
          rank={index + 1}
          reasons={listReasons(suggestion)}
        />
      ))}
      <Text variant="footnote" color="textSecondary">
        {t('tools.nicheFinder.results.footnote')}
      </Text>
    </Screen>
  );
}
