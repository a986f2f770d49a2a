import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MediaPicker } from '../components/media/MediaPicker';
import { TaskProgress } from '../components/reels/TaskProgress';
import { useReelTask } from '../components/reels/useReelTask';
import { useShowToast } from '../components/ui/ToastProvider';
import { isClipTooLong, MAX_CLIP_MINUTES } from '../domain/reels/reelProject';
import type { ScreenProps } from '../navigation/routes';
import type { MediaAsset } from '../services/MediaLibrary';
import { useAppDispatch } from '../store/hooks';
import { importReel, type ImportResult } from '../store/reelThunks';

export function ReelPickerScreen({ navigation }: ScreenProps<'ReelPicker'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { isRunning, percent, startTask, cancelTask } = useReelTask();
  const errorMessages = {
    tooLong: t('reels.import.tooLong', { minutes: MAX_CLIP_MINUTES }),
    storageFull: t('reels.import.storageFull'),
    failed: t('reels.import.failed'),
  };

  function getRejection({ durationMs }: MediaAsset) {
    return isClipTooLong(durationMs ?? 0) ? errorMessages.tooLong : undefined;
  }

  function finishImport(result: ImportResult) {
    if ('error' in result) showToast({ message: errorMessages[result.error], isError: true });
    else navigation.replace('ReelEditor', result);
  }

  // The picker stays mounted, so that a failed or cancelled import keeps its album and selection.
  return (
    <>
      <View aria-hidden={isRunning} style={StyleSheet.absoluteFill}>
        <MediaPicker
          kind="video"
          isImporting={isRunning}
          getRejection={getRejection}
          onPick={asset =>
            startTask(options => dispatch(importReel(asset.uri, options)), finishImport)
          }
        />
      </View>
      {isRunning && (
        <TaskProgress
          title={t('reels.import.title')}
          message={t('reels.import.message')}
          percent={percent}
          onCancel={cancelTask}
        />
      )}
    </>
  );
}
