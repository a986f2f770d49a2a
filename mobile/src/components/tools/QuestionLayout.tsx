import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NicheAnswers } from '../../domain/tools/nicheQuestions';
import { spacing } from '../../theme/metrics';
import { StepHeading } from '../onboarding/StepHeading';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';

const QUESTIONS = ['skill', 'audience', 'goal'] as const;

export interface StepProps {
  answers: Partial<NicheAnswers>;
  onChange: (changes: Partial<NicheAnswers>) => void;
  onContinue: () => void;
}

interface QuestionLayoutProps {
  question: (typeof QUESTIONS)[number];
  canContinue?: boolean;
  onContinue: () => void;
  children: ReactNode;
}

export function QuestionLayout({
  question,
  canContinue = true,
  onContinue,
  children,
}: QuestionLayoutProps) {
  const { t } = useTranslation();
  const questionNumber = QUESTIONS.indexOf(question) + 1;
  const label =
    questionNumber === QUESTIONS.length ? t('tools.nicheFinder.find') : t('common.continue');
  return (
    <Screen
      header={<StackHeader title={t('tools.nicheFinder.title')} />}
      footer={<Button label={label} isDisabled={!canContinue} onPress={onContinue} />}
    >
      <View style={styles.heading}>
        <ProgressBar progress={questionNumber / QUESTIONS.length} />
        <Text variant="footnote" color="textSecondary">
          {t('tools.nicheFinder.progress', { number: questionNumber, total: QUESTIONS.length })}
        </Text>
        <StepHeading
          title={t(`tools.nicheFinder.${question}.title`)}
          subtitle={t(`tools.nicheFinder.${question}.subtitle`)}
        />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
