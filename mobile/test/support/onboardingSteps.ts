import { fillField, tapControl } from './launchApp';

export async function openNetworksStep() {
  await fillField('Your niche', 'bakery');
  await tapControl('Continue');
  await tapControl('Continue');
}

export async function openRemindersStep() {
  await openNetworksStep();
  await tapControl('Instagram', 'checkbox');
  await tapControl('Continue');
  await tapControl('Skip');
  await tapControl('Continue');
}

export async function completeOnboarding() {
  await openRemindersStep();
  await tapControl('Not now');
}
