import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Generation } from '../../hooks/useGeneration';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { selectEditorSession } from '../../store/editorSlice';
import { undoEdit } from '../../store/editorThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { IconButton } from '../ui/IconButton';
import { StackHeader } from '../ui/StackHeader';
import { usePostSelector } from './usePostSelector';

/** The local engine finishes between the two taps of a double tap, so time has to separate them. */
const DOUBLE_TAP_INTERVAL_MS = 600;

interface EditorHeaderProps {
  postId: string;
  isReadOnly: boolean;
  generation: Generation;
}

function UndoButton({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(state =>
    Boolean(selectEditorSession(state, postId)?.undoStack.length),
  );
  return (
    <IconButton
      icon={Undo2}
      label={t('common.undo')}
      isDisabled={!canUndo}
      onPress={() => dispatch(undoEdit(postId))}
    />
  );
}

export function EditorHeader({ postId, isReadOnly, generation }: EditorHeaderProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const lastTapTimeRef = useRef(0);
  const hasSubject = usePostSelector(postId, ({ idea, hook, caption, photoTopics }) =>
    [idea, hook, caption, ...photoTopics].some(text => text.trim() !== ''),
  );

  function handleRegeneratePress() {
    const isDoubleTap = Date.now() - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS;
    lastTapTimeRef.current = Date.now();
    if (!isDoubleTap) void generation.startGeneration();
  }

  return (
    <StackHeader title={t('editor.title')}>
      {!isReadOnly && (
        <>
          <UndoButton postId={postId} />
          <IconButton
            icon={RefreshCw}
            iconSize={20}
            label={t('editor.regenerate')}
            isDisabled={!hasSubject || generation.status === 'running'}
            onPress={handleRegeneratePress}
          />
        </>
      )}
      <IconButton
        icon={Ellipsis}
        label={t('editor.moreActions')}
        onPress={() => navigation.navigate('PostActions', { postId })}
      />
    </StackHeader>
  );
}
