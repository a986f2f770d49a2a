import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Heart from 'lucide-react-native/icons/heart';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Quote from 'lucide-react-native/icons/quote';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { BackupRow } from '../components/settings/BackupRow';
import { SubscriptionCard } from '../components/settings/SubscriptionCard';
import { ListGroup } from '../components/ui/ListGroup';
import { ListRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { StackHeader } from '../components/ui/StackHeader';
import { Text } from '../components/ui/Text';
import { useShowToast } from '../components/ui/ToastProvider';
import { LANGUAGE_ENDONYMS } from '../domain/language';
import { NETWORK_NAMES } from '../domain/networks/network';
import type { ProfileInput } from '../domain/profile/profileInput';
import { useFormatters } from '../i18n/LocaleProvider';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectPreferences } from '../store/preferencesSlice';
import { selectProfile } from '../store/profileSlice';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { billing, system } = useServices();
  const { formatCountry } = useFormatters();
  const showToast = useShowToast();
  const profile = useAppSelector(selectProfile);
  const { areRemindersEnabled } = useAppSelector(selectPreferences);
  const sampleCount = profile.voiceSamples.length;

  function getFieldRowProps(fieldName: keyof ProfileInput) {
    return {
      label: t(`settings.field.${fieldName}`),
      onPress: () => navigation.navigate('ProfileSettings', { fieldName }),
    };
  }

  function openSubscriptionPage() {
    system
      .openUrl(billing.managementUrl)
      .catch(() => showToast({ isError: true, message: t('settings.subscription.openFailed') }));
  }

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <SubscriptionCard onManage={openSubscriptionPage} />
      <Section title={t('settings.section.writing')}>
        <ListGroup>
          <ListRow
            icon={Quote}
            {...getFieldRowProps('voiceSamples')}
            value={
              sampleCount > 0
                ? t('settings.sampleCount', { count: sampleCount })
                : t('settings.neutralVoice')
            }
          />
          <ListRow icon={Compass} {...getFieldRowProps('niche')} value={profile.niche} />
          <ListRow
            icon={AtSign}
            {...getFieldRowProps('networks')}
            description={profile.networks.map(network => NETWORK_NAMES[network]).join(', ')}
          />
          <ListRow
            icon={Store}
            label={t('settings.business.title')}
            onPress={() => navigation.navigate('BusinessDetails')}
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.section.planning')}>
        <ListGroup>
          <ListRow
            icon={Target}
            {...getFieldRowProps('weeklyGoal')}
            value={String(profile.weeklyGoal)}
          />
          <ListRow
            icon={Clock}
            label={t('settings.postingHours')}
            onPress={() => navigation.navigate('PostingHours')}
          />
          <ListRow
            icon={Bell}
            label={t('settings.reminders.title')}
            value={t(areRemindersEnabled ? 'settings.reminders.on' : 'settings.reminders.off')}
            onPress={() => navigation.navigate('ReminderSettings')}
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.section.region')}>
        <ListGroup>
          <ListRow
            icon={MapPin}
            {...getFieldRowProps('country')}
            value={formatCountry(profile.country)}
          />
          <ListRow
            icon={Languages}
            label={t('settings.language')}
            value={LANGUAGE_ENDONYMS[profile.language]}
            onPress={() => navigation.navigate('Language')}
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.section.data')}>
        <ListGroup>
          <BackupRow />
          <ListRow
            icon={ArchiveRestore}
            label={t('settings.restore.title')}
            onPress={() => navigation.navigate('RestoreBackup')}
          />
          <ListRow
            isDestructive
            icon={Trash}
            trailingIcon={null}
            label={t('settings.deleteAll.title')}
            onPress={() => navigation.navigate('DeleteData')}
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.section.about')}>
        <ListGroup>
          <ListRow
            icon={CreditCard}
            trailingIcon={ExternalLink}
            label={t('settings.subscription.manage')}
            onPress={openSubscriptionPage}
          />
          <ListRow
            icon={ShieldCheck}
            label={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={Heart}
            label={t('settings.credits.title')}
            onPress={() => navigation.navigate('Credits')}
          />
        </ListGroup>
      </Section>
      <Text variant="footnote" color="textSecondary" align="center">
        {t('settings.version', { version: system.getAppVersion() })}
      </Text>
    </Screen>
  );
}
