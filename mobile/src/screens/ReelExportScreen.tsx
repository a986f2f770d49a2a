import { ReelExport } from '../components/reels/ReelExport';
import type { ScreenProps } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { selectReel } from '../store/reelsSlice';

export function ReelExportScreen({ route }: ScreenProps<'ReelExport'>) {
  const project = useAppSelector(state => selectReel(state, route.params.projectId));
  return project ? <ReelExport project={project} /> : null;
}
