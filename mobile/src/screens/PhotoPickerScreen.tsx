import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaPicker } from '../components/media/MediaPicker';
import { useShowToast } from '../components/ui/ToastProvider';
import type { ScreenProps } from '../navigation/routes';
import type { MediaAsset } from '../services/MediaLibrary';
import { attachPhoto } from '../store/composerThunks';
import { useAppDispatch } from '../store/hooks';

export function PhotoPickerScreen({ navigation }: ScreenProps<'PhotoPicker'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [isImporting, setIsImporting] = useState(false);

  async function handlePick(asset: MediaAsset) {
    setIsImporting(true);
    try {
      await dispatch(attachPhoto(asset.uri));
      if (navigation.isFocused()) navigation.goBack();
    } catch {
      setIsImporting(false);
      showToast({ message: t('create.photo.importFailed'), isError: true });
    }
  }

  return <MediaPicker kind="photo" isImporting={isImporting} onPick={handlePick} />;
}
