import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ReelEditor } from '../components/reels/ReelEditor';
import { useReelEditing } from '../components/reels/useReelEditing';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import type { ScreenProps } from '../navigation/routes';

export function ReelEditorScreen({ route }: ScreenProps<'ReelEditor'>) {
  const { t } = useTranslation();
  const { editing, hasFailed, reloadAnalysis } = useReelEditing(route.params.projectId);
  if (editing) return <ReelEditor editing={editing} />;

  return (
    <Screen header={<StackHeader dismissal="close" title={t('reels.editor.title')} />}>
      {hasFailed && (
        <EmptyState
          icon={TriangleAlert}
          title={t('reels.editor.loadFailed')}
          action={{ label: t('common.retry'), onPress: reloadAnalysis }}
        />
      )}
    </Screen>
  );
}
