import type { ProfileInput } from '../../domain/profile/profileInput';
import type { Restriction } from '../../domain/quota/access';
import { BusinessDetailsScreen } from '../../screens/BusinessDetailsScreen';
import { CreditsSheet } from '../../screens/CreditsSheet';
import { DeleteDataSheet } from '../../screens/DeleteDataSheet';
import { LanguageSheet } from '../../screens/LanguageSheet';
import { PaywallScreen } from '../../screens/PaywallScreen';
import { PrivacySheet } from '../../screens/PrivacySheet';
import { ProfileSettingsScreen } from '../../screens/ProfileSettingsScreen';
import { ReminderSettingsSheet } from '../../screens/ReminderSettingsSheet';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { SubscriptionTermsSheet } from '../../screens/SubscriptionTermsSheet';
import { MODAL_OPTIONS, RootStack, SHEET_OPTIONS } from '../RootStack';

export type SettingsParamList = {
  Settings: undefined;
  ProfileSettings: { fieldName: keyof ProfileInput };
  BusinessDetails: undefined;
  Paywall: { restriction: Restriction | null };
  Credits: undefined;
  DeleteData: undefined;
  Language: undefined;
  Privacy: undefined;
  ReminderSettings: undefined;
  SubscriptionTerms: undefined;
};

export const settingsScreens = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="ProfileSettings" component={ProfileSettingsScreen} />
    <RootStack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
    <RootStack.Screen name="Paywall" component={PaywallScreen} options={MODAL_OPTIONS} />
    <RootStack.Group screenOptions={SHEET_OPTIONS}>
      <RootStack.Screen name="Credits" component={CreditsSheet} />
      <RootStack.Screen name="DeleteData" component={DeleteDataSheet} />
      <RootStack.Screen name="Language" component={LanguageSheet} />
      <RootStack.Screen name="Privacy" component={PrivacySheet} />
      <RootStack.Screen name="ReminderSettings" component={ReminderSettingsSheet} />
      <RootStack.Screen name="SubscriptionTerms" component={SubscriptionTermsSheet} />
    </RootStack.Group>
  </>
);
