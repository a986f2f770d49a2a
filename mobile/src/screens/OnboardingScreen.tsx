import Bell from 'lucide-react-native/icons/bell';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PrivacyNote } from '../components/onboarding/PrivacyNote';
import { ReminderIllustration } from '../components/onboarding/ReminderIllustration';
import { StepHeading } from '../components/onboarding/StepHeading';
import { StepProgress } from '../components/onboarding/StepProgress';
import { ONBOARDING_STEPS, useOnboardingFlow } from '../components/onboarding/useOnboardingFlow';
import { ProfileField } from '../components/profile/ProfileField';
import { useHasLargeText } from '../components/ui/breakpoints';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import type { ScreenProps } from '../navigation/routes';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { control, step, ...flow } = useOnboardingFlow();
  const voiceSamples = useWatch({ control, name: 'voiceSamples' });

  const header = (
    <StepProgress
      stepIndex={flow.stepIndex}
      stepCount={ONBOARDING_STEPS.length}
      onBack={flow.openPreviousStep}
    />
  );
  const heading = (
    <StepHeading
      title={t(`onboarding.${step}.title`)}
      subtitle={t(`onboarding.${step}.subtitle`)}
    />
  );

  if (step === 'reminders') {
    const footer = (
      <>
        <Button
          icon={Bell}
          label={t('onboarding.reminders.allow')}
          onPress={flow.finishWithReminders}
        />
        <Button
          variant="text"
          label={t('onboarding.reminders.decline')}
          onPress={flow.finishOnboarding}
        />
      </>
    );
    return (
      <Screen key={step} header={header} footer={footer}>
        {heading}
        <ReminderIllustration />
      </Screen>
    );
  }

  const isScrollable = step !== 'country';
  const isSkipping = step === 'voiceSamples' && voiceSamples.every(sample => sample.trim() === '');
  const footer = (
    <>
      {!hasLargeText && <PrivacyNote />}
      <Button
        variant={isSkipping ? 'secondary' : 'primary'}
        label={isSkipping ? t('onboarding.skip') : t('common.continue')}
        onPress={flow.openNextStep}
      />
    </>
  );
  return (
    <Screen key={step} header={header} footer={footer} isScrollable={isScrollable}>
      <ProfileField name={step} control={control} heading={heading} />
      {step === 'niche' && (
        <Button
          variant="text"
          label={t('onboarding.restore')}
          onPress={() => navigation.navigate('RestoreBackup')}
        />
      )}
      {hasLargeText && isScrollable && <PrivacyNote />}
    </Screen>
  );
}
