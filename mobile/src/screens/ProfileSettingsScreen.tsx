import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileField } from '../components/profile/ProfileField';
import { useProfileForm } from '../components/profile/useProfileForm';
import { useInvalidEditGuard } from '../components/settings/useInvalidEditGuard';
import { VoiceSummary } from '../components/settings/VoiceSummary';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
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

  const header = (
    <StackHeader title={t(`settings.field.${fieldName}`)}>
      <Button
        variant="text"
        label={t('common.done')}
        onPress={form.handleSubmit(() => navigation.isFocused() && navigation.goBack())}
      />
    </StackHeader>
  );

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
