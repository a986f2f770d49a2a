import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { MediaBrowser, type MediaPickerProps } from './MediaBrowser';
import { useMediaPermission } from './useMediaLibrary';

/** A whole screen that asks for library access and then lets the user pick one item. */
export function MediaPicker(props: MediaPickerProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { permission, requestPermission, editLimitedSelection } = useMediaPermission();

  if (permission === 'granted' || permission === 'limited') {
    const notice = permission === 'limited' && (
      <Banner
        tone="accent"
        icon={Info}
        message={t('media.limitedAccess')}
        action={{ label: t('media.manageAccess'), onPress: editLimitedSelection }}
      />
    );
    return <MediaBrowser {...props} notice={notice} />;
  }

  return (
    <Screen header={<StackHeader dismissal="close" title={t(`media.${props.kind}.title`)} />}>
      {permission && (
        <EmptyState
          icon={Images}
          title={t(`media.${props.kind}.permissionTitle`)}
          message={t(`media.${props.kind}.permissionMessage`)}
          action={
            permission === 'blocked'
              ? { label: t('common.openSettings'), onPress: () => system.openAppSettings() }
              : { label: t('media.allowAccess'), onPress: requestPermission }
          }
        />
      )}
    </Screen>
  );
}
