import { weakMapMemoize } from '@reduxjs/toolkit';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPostLimits } from '../../domain/networks/limits';
import type { PostTextField } from '../../domain/posts/post';
import { findExcess } from '../../domain/reach/findExcess';
import { countGraphemes } from '../../domain/text/graphemes';
import { useServices } from '../../services/ServicesContext';
import { changeText } from '../../store/editorThunks';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import { Chip, ChipGroup } from '../ui/Chip';
import { Counter } from '../ui/Counter';
import { FieldError } from '../ui/FieldError';
import { useShowToast } from '../ui/ToastProvider';
import { FieldHeader } from './FieldHeader';
import { HighlightedInput } from './HighlightedInput';
import { PostLength } from './PostLength';
import { PostSubscriber } from './PostSubscriber';
import { usePostSelector } from './usePostSelector';

// The three fields share one result per revision of the post.
const findExcessOnce = weakMapMemoize(findExcess);

export function EditorTextField({ postId, field }: { postId: string; field: PostTextField }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const fieldState = usePostSelector(postId, post => ({
    ...getPostLimits(post.network, post.format),
    text: post[field],
    excessStart: findExcessOnce(post)[field],
  }));
  if (!fieldState) return null;

  const { text, excessStart, hookVisibleChars, titleMax } = fieldState;
  const isHook = field === 'hook';
  const isTitle = isHook && titleMax !== undefined;
  const label = t(`editor.field.${isTitle ? 'title' : field}`);

  async function copyTitle() {
    try {
      await system.copyText(text.trim());
      showToast({ message: t('editor.titleCopied') });
    } catch {
      showToast({ message: t('editor.handoff.copyFailed'), isError: true });
    }
  }

  return (
    <View style={styles.field}>
      <FieldHeader label={label}>
        {isHook && <Counter count={countGraphemes(text.trim())} limit={hookVisibleChars} />}
        {field === 'caption' && <PostSubscriber postId={postId} component={PostLength} />}
      </FieldHeader>
      <HighlightedInput
        label={label}
        placeholder={t(`editor.placeholder.${field}`)}
        variant={isHook ? 'headline' : 'body'}
        value={text}
        highlightStart={excessStart}
        onChangeText={nextText => dispatch(changeText(postId, field, nextText))}
      />
      <FieldError message={excessStart === undefined ? undefined : t('editor.excess')} />
      {isTitle && text.trim() !== '' && (
        <ChipGroup>
          <Chip icon={Copy} label={t('editor.copyTitle')} onPress={copyTitle} />
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
