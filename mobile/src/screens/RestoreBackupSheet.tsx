import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RestoreSummary } from '../components/settings/RestoreSummary';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { SwitchRow } from '../components/ui/ListRow';
import { Sheet } from '../components/ui/Sheet';
import { Text } from '../components/ui/Text';
import { useShowToast } from '../components/ui/ToastProvider';
import { useFormatters } from '../i18n/LocaleProvider';
import type { ScreenProps } from '../navigation/routes';
import { BackupError } from '../storage/backup/BackupError';
import { applyRestore, planRestore, type RestorePlan } from '../store/backupThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';

export function RestoreBackupSheet({ navigation }: ScreenProps<'RestoreBackup'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const hasProfile = useAppSelector(state => state.profile !== null);
  const [includesProfile, setIncludesProfile] = useState(!hasProfile);

  const planning = useMutation({ mutationFn: () => dispatch(planRestore()) });
  const restoring = useMutation({
    mutationFn: (plan: RestorePlan) => dispatch(applyRestore(plan, includesProfile)),
    onSuccess() {
      showToast({ message: t('settings.restore.done') });
      // During onboarding, the restored profile has already replaced this route with the tabs.
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const plan = planning.data;
  const error = planning.error ?? restoring.error;
  const errorBanner = error && (
    <Banner
      isAnnounced
      tone="danger"
      icon={CircleAlert}
      message={t(`settings.restore.error.${error instanceof BackupError ? error.code : 'storage'}`)}
    />
  );

  if (!plan) {
    return (
      <Sheet
        title={t('settings.restore.title')}
        footer={
          <Button
            icon={FolderOpen}
            label={t('settings.restore.chooseFile')}
            isLoading={planning.isPending}
            onPress={planning.mutate}
          />
        }
      >
        <Text color="textSecondary">{t('settings.restore.subtitle')}</Text>
        {errorBanner}
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('settings.restore.createdAt', {
        date: formatDate(new Date(plan.backup.createdAt), 'dateWithYear'),
      })}
      footer={
        <Button
          label={t('settings.restore.confirm')}
          isLoading={restoring.isPending}
          onPress={() => restoring.mutate(plan)}
        />
      }
    >
      <RestoreSummary plan={plan} />
      {hasProfile && (
        <SwitchRow
          label={t('settings.restore.replaceProfile')}
          value={includesProfile}
          onChange={setIncludesProfile}
        />
      )}
      <Text variant="footnote" color="textSecondary">
        {t('settings.restore.note')}
      </Text>
      {errorBanner}
    </Sheet>
  );
}
