import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileField } from '../components/profile/ProfileField';
import { useProfileForm } from '../components/profile/useProfileForm';
import { FormHeader } from '../components/settings/FormHeader';
import { useInvalidEditGuard } from '../components/settings/useInvalidEditGuard';
import { VoiceSummary } from '../components/settings/VoiceSummary';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { profileInputSchema } from '../domain/profile/profileInput';
import type { ScreenProps } from '../navigation/routes';
import { useAppStore } from '../store/hooks';
import { profileChanged, selectProfile } from '../store/profileSlice';

/** Edits one profile field. A valid edit is saved at once; an invalid one keeps the old value. */
export function ProfileSettingsScreen({ navigation, route }: ScreenProps<'ProfileSettings'>) {
  const { t } = useTranslation();
  const { fieldName } = route.params;
  const store = useAppStore();
  const [initialProfile] = useState(() => selectProfile(store.getState()));
  const form = useProfileForm(initialProfile, input => {
    const { data = initialProfile } = profileInputSchema.safeParse(input);
    store.dispatch(profileChanged({ [fieldName]: data[fieldName] }));
    if (fieldName === 'country') navigation.goBack();
  });
  useInvalidEditGuard(form);

  const header = <FormHeader title={t(`settings.field.${fieldName}`)} form={form} />;
  return (
    <Screen header={header} isScrollable={fieldName !== 'country'}>
      <ProfileField
        name={fieldName}
        control={form.control}
        heading={<Text color="textSecondary">{t(`onboarding.${fieldName}.subtitle`)}</Text>}
      />
      {fieldName === 'voiceSamples' && <VoiceSummary />}
    </Screen>
  );
}
