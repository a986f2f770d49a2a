import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReelProject } from '../../domain/reels/reelProject';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { exportReel, type ExportError } from '../../store/reelThunks';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { ExportSuccess } from './ExportSuccess';
import { TaskProgress } from './TaskProgress';
import { useReelTask } from './useReelTask';

const ERROR_ICONS = { failed: TriangleAlert, storageFull: HardDrive, permissionDenied: ImageOff };

/** Exports `project` when it mounts, unless it is unchanged since its last export. */
export function ReelExport({ project }: { project: ReelProject }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { percent, startTask, cancelTask } = useReelTask();
  const [error, setError] = useState<ExportError | null>(null);
  const videoPath = project.status === 'exported' ? project.exportedPath : null;
  useAnnouncement(error ? t(`reels.export.error.${error}.title`) : undefined);

  function finishExport(exportError: ExportError | null) {
    setError(exportError);
    if (!exportError) system.playHaptic('success');
  }

  function startExport() {
    void startTask(options => dispatch(exportReel(project, options)), finishExport);
  }

  function retryExport() {
    setError(null);
    startExport();
  }

  function cancelExport() {
    cancelTask();
    navigation.goBack();
  }

  const handleMount = useEffectEvent(() => {
    if (!videoPath) startExport();
  });
  useEffect(() => handleMount(), []);

  if (videoPath) return <ExportSuccess project={project} videoPath={videoPath} />;
  if (!error) {
    return (
      <TaskProgress
        title={t('reels.export.running')}
        message={t('reels.export.keepOpen')}
        percent={percent}
        onCancel={cancelExport}
      />
    );
  }

  const footer = (
    <>
      {error === 'permissionDenied' && (
        <Button
          variant="secondary"
          label={t('common.openSettings')}
          onPress={() => system.openAppSettings()}
        />
      )}
      <Button label={t('common.retry')} onPress={retryExport} />
    </>
  );
  return (
    <Screen header={<StackHeader dismissal="close" />} footer={footer}>
      <EmptyState
        icon={ERROR_ICONS[error]}
        title={t(`reels.export.error.${error}.title`)}
        message={t(`reels.export.error.${error}.message`)}
      />
    </Screen>
  );
}
