import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NETWORK_NAMES, type NetworkId } from '../../domain/networks/network';
import type { PostStatus } from '../../domain/posts/post';
import { buildClipboardText } from '../../domain/text/clipboard';
import { useCopyAndOpen } from '../../hooks/useCopyAndOpen';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAppDispatch } from '../../store/hooks';
import { saveChanges } from '../../store/storageThunks';
import { spacing } from '../../theme/metrics';
import { ScheduleButton } from '../schedule/ScheduleButton';
import { useHasLargeText } from '../ui/breakpoints';
import { Button } from '../ui/Button';
import { useShowToast } from '../ui/ToastProvider';
import { usePostSelector } from './usePostSelector';

interface EditorActionsProps {
  postId: string;
  network: NetworkId;
  status: PostStatus;
}

export function EditorActions({ postId, network, status }: EditorActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const copyAndOpen = useCopyAndOpen();
  const isEmpty = usePostSelector(postId, post => buildClipboardText(post) === '');
  // On a small phone, two rows of buttons above the keyboard would cover the focused field.
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasLargeText = useHasLargeText();

  async function saveAndClose() {
    const isSaved = await dispatch(saveChanges());
    if (!isSaved || !navigation.isFocused()) return;
    showToast({ message: t('editor.saved') });
    navigation.goBack();
  }

  return (
    <>
      {status !== 'published' && !isKeyboardVisible && (
        <View style={styles.row}>
          <Button
            variant="secondary"
            size="compact"
            icon={Bookmark}
            label={t(status === 'draft' && !hasLargeText ? 'editor.saveDraft' : 'editor.save')}
            isDisabled={isEmpty}
            onPress={saveAndClose}
            style={styles.cell}
          />
          <ScheduleButton postId={postId} isDisabled={isEmpty} style={styles.cell} />
        </View>
      )}
      <Button
        icon={Copy}
        label={t('editor.copyAndOpen', { network: NETWORK_NAMES[network] })}
        isDisabled={isEmpty}
        onPress={() => copyAndOpen(postId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '40%' },
});
