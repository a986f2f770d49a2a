import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { countGraphemes } from '../../domain/text/graphemes';
import { MAX_SKILL_LENGTH, SKILL_AREAS } from '../../domain/tools/nicheQuestions';
import { inferSkillArea } from '../../domain/tools/rankNiches';
import { useLanguage } from '../../i18n/LocaleProvider';
import { ChipGroup, ChoiceChip } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';
import { QuestionLayout, type StepProps } from './QuestionLayout';

function isSkillTooLong(skill: string): boolean {
  return countGraphemes(skill) > MAX_SKILL_LENGTH;
}

export function SkillStep({ answers, onChange, onContinue }: StepProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { skill = '', skillArea } = answers;

  function changeSkill(nextSkill: string) {
    if (isSkillTooLong(nextSkill)) return onChange({ skill: nextSkill });
    // An area inferred from the previous text is dropped with it; one that the user chose stays.
    const chosenArea = skillArea === inferSkillArea(skill, language) ? undefined : skillArea;
    onChange({ skill: nextSkill, skillArea: inferSkillArea(nextSkill, language) ?? chosenArea });
  }

  function submitSkill() {
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (skillArea && !isSkillTooLong(skill)) onContinue();
  }

  return (
    <QuestionLayout question="skill" onContinue={submitSkill}>
      <TextField
        label={t('tools.nicheFinder.skill.field')}
        placeholder={t('tools.nicheFinder.skill.placeholder')}
        value={skill}
        onChangeText={changeSkill}
        returnKeyType="done"
        error={
          isSkillTooLong(skill)
            ? t('tools.nicheFinder.skill.tooLong', { max: MAX_SKILL_LENGTH })
            : undefined
        }
      />
      <Section title={t('tools.nicheFinder.skill.area')}>
        <FieldError
          message={isSubmitted && !skillArea ? t('tools.nicheFinder.skill.areaMissing') : undefined}
        />
        <ChipGroup>
          {SKILL_AREAS.map(area => (
            <ChoiceChip
              key={area}
              role="radio"
              label={t(`tools.nicheFinder.skillArea.${area}`)}
              isSelected={area === skillArea}
              onPress={() => onChange({ skillArea: area })}
            />
          ))}
        </ChipGroup>
      </Section>
    </QuestionLayout>
  );
}
