import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { ProfileInput } from '../../domain/profile/profileInput';
import { useLanguage } from '../../i18n/LocaleProvider';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/hooks';
import { onboardingDraftChanged } from '../../store/onboardingDraftSlice';
import { profileCreated } from '../../store/profileSlice';
import { useProfileForm } from '../profile/useProfileForm';

export const ONBOARDING_STEPS = [
  'niche',
  'country',
  'networks',
  'voiceSamples',
  'weeklyGoal',
  'reminders',
] as const;

const DEFAULT_INPUT: Omit<ProfileInput, 'country'> = {
  niche: '',
  networks: [],
  voiceSamples: [],
  weeklyGoal: 3,
};

export function useOnboardingFlow() {
  const store = useAppStore();
  const { system, reminders } = useServices();
  const language = useLanguage();
  const [stepIndex, setStepIndex] = useState(0);
  const step = ONBOARDING_STEPS[stepIndex] ?? 'reminders';
  const form = useProfileForm(
    store.getState().onboardingDraft ?? { ...DEFAULT_INPUT, country: system.getCountry() },
    input => store.dispatch(onboardingDraftChanged(input)),
  );

  const openPreviousStep = () => setStepIndex(stepIndex - 1);
  useHardwareBack(stepIndex > 0, openPreviousStep);

  async function openNextStep() {
    if (step === 'reminders' || !(await form.trigger(step))) return;
    Keyboard.dismiss();
    setStepIndex(stepIndex + 1);
  }

  const finishOnboarding = form.handleSubmit(input => {
    const onboardedAt = new Date().toISOString();
    store.dispatch(profileCreated({ ...input, id: system.createUuid(), language, onboardedAt }));
  });

  async function finishWithReminders() {
    // Plan offers the permission again, so no answer or failure holds up onboarding.
    await Promise.allSettled([reminders.requestPermission()]);
    await finishOnboarding();
  }

  return {
    control: form.control,
    step,
    stepIndex,
    openPreviousStep,
    openNextStep,
    finishOnboarding,
    finishWithReminders,
  };
}
