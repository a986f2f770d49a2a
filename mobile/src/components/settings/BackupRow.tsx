import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { BackupError } from '../../storage/backup/BackupError';
import { shareBackup } from '../../store/backupThunks';
import { useAppDispatch } from '../../store/hooks';
import { ListRow } from '../ui/ListRow';
import { useShowToast } from '../ui/ToastProvider';

export function BackupRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const backup = useMutation({
    mutationFn: () => dispatch(shareBackup()),
    onError: error =>
      showToast({
        isError: true,
        message: t(
          error instanceof BackupError ? 'settings.backup.tooLarge' : 'settings.backup.failed',
        ),
      }),
  });
  return (
    <ListRow
      icon={Archive}
      trailingIcon={Share}
      label={t('settings.backup.title')}
      description={t(
        backup.isPending ? 'settings.backup.inProgress' : 'settings.backup.description',
      )}
      isDisabled={backup.isPending}
      onPress={backup.mutate}
    />
  );
}
