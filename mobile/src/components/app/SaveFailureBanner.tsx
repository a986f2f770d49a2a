import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveChanges } from '../../store/storageThunks';
import { spacing } from '../../theme/metrics';
import { Banner } from '../ui/Banner';

export function SaveFailureBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSaveFailed = useAppSelector(state => state.storageStatus.hasSaveFailed);
  if (!hasSaveFailed) return null;
  return (
    <View role="alert" style={styles.container}>
      <Banner
        isAnnounced
        tone="danger"
        icon={HardDrive}
        message={t('common.storage.saveFailed')}
        action={{ label: t('common.retry'), onPress: () => dispatch(saveChanges()) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
