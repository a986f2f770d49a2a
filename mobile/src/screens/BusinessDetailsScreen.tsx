import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormHeader } from '../components/settings/FormHeader';
import { useInvalidEditGuard } from '../components/settings/useInvalidEditGuard';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { TextField } from '../components/ui/TextField';
import {
  BUSINESS_DETAIL_LIMITS,
  businessDetailsInputSchema,
} from '../domain/profile/businessDetailsInput';
import type { BusinessDetails } from '../domain/profile/profile';
import { formatHashtags } from '../domain/text/clipboard';
import { useAppStore } from '../store/hooks';
import { businessDetailsChanged, selectPreferences } from '../store/preferencesSlice';

const FIELDS = [
  { name: 'link', inputProps: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } },
  { name: 'location', inputProps: { autoCapitalize: 'words' } },
  { name: 'signOff', inputProps: {} },
  { name: 'hashtags', inputProps: { autoCapitalize: 'none', autoCorrect: false } },
] as const;

/** A valid edit is saved at once; an invalid one keeps the old value. */
export function BusinessDetailsScreen() {
  const { t } = useTranslation();
  const store = useAppStore();
  const [initialDetails] = useState(() => selectPreferences(store.getState()).businessDetails);
  const form = useForm({
    mode: 'onTouched',
    defaultValues: { ...initialDetails, hashtags: formatHashtags(initialDetails.hashtags) },
    resolver: zodResolver(businessDetailsInputSchema),
  });
  useInvalidEditGuard(form);

  function saveField(name: keyof BusinessDetails, text: string) {
    const { data } = businessDetailsInputSchema.shape[name].safeParse(text);
    store.dispatch(businessDetailsChanged({ [name]: data ?? initialDetails[name] }));
  }

  const header = <FormHeader title={t('settings.business.title')} form={form} />;
  return (
    <Screen header={header}>
      <Text color="textSecondary">{t('settings.business.subtitle')}</Text>
      {FIELDS.map(({ name, inputProps }) => (
        <Controller
          key={name}
          name={name}
          control={form.control}
          render={({ field, fieldState }) => (
            <TextField
              {...inputProps}
              label={t(`settings.business.${name}.label`)}
              placeholder={t(`settings.business.${name}.placeholder`)}
              error={
                fieldState.invalid
                  ? t(`settings.business.${name}.error`, { max: BUSINESS_DETAIL_LIMITS[name] })
                  : undefined
              }
              value={field.value}
              onBlur={field.onBlur}
              onChangeText={text => {
                field.onChange(text);
                saveField(name, text);
              }}
            />
          )}
        />
      ))}
    </Screen>
  );
}
