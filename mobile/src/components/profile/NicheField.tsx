import { useTranslation } from 'react-i18next';
import { getLanguagePack } from '../../data/languagePacks';
import { NICHE_LENGTH } from '../../domain/profile/profileInput';
import { countGraphemes } from '../../domain/text/graphemes';
import { useLanguage } from '../../i18n/LocaleProvider';
import { ChipGroup, ChoiceChip } from '../ui/Chip';
import { Counter } from '../ui/Counter';
import { TextField } from '../ui/TextField';
import type { FieldProps } from './fieldProps';

export function NicheField({ heading, value, onChange, isInvalid }: FieldProps<string>) {
  const { t } = useTranslation();
  const niches = Object.values(getLanguagePack(useLanguage()).content.niches);
  const length = countGraphemes(value.trim());
  return (
    <>
      {heading}
      <TextField
        label={t('onboarding.niche.label')}
        placeholder={t('onboarding.niche.placeholder')}
        value={value}
        onChangeText={onChange}
        returnKeyType="done"
        accessory={<Counter count={length} limit={NICHE_LENGTH.max} />}
        error={
          isInvalid || length > NICHE_LENGTH.max
            ? t('onboarding.niche.error', NICHE_LENGTH)
            : undefined
        }
      />
      <ChipGroup>
        {niches.map(({ name }) => (
          <ChoiceChip
            key={name}
            role="radio"
            label={name}
            isSelected={name.toLowerCase() === value.trim().toLowerCase()}
            onPress={() => onChange(name)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
