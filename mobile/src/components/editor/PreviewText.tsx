import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPostLimits } from '../../domain/networks/limits';
import type { NetworkId } from '../../domain/networks/network';
import type { Post } from '../../domain/posts/post';
import { buildClipboardText } from '../../domain/text/clipboard';
import { countGraphemes } from '../../domain/text/graphemes';
import { findHashtags } from '../../domain/text/hashtags';
import { truncateToFit } from '../../domain/text/truncate';
import { sizes } from '../../theme/metrics';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function ColoredHashtags({ text, network }: { text: string; network: NetworkId }) {
  const hashtags = findHashtags(text, network);
  return (
    <>
      {hashtags.flatMap(({ start, end }, index) => [
        text.slice(hashtags[index - 1]?.end ?? 0, start),
        <Text key={start} color="hashtag">
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(hashtags.at(-1)?.end ?? 0)}
    </>
  );
}

/** The text as a feed shows it: cut off at "more" until it is tapped. */
export function PreviewText({ post }: { post: Post }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(post.status === 'published');
  const { hookVisibleChars, titleMax } = getPostLimits(post.network, post.format);
  const truncateAtCutOff = (text: string) =>
    truncateToFit(text, prefix => countGraphemes(prefix) <= hookVisibleChars);

  const fullText = buildClipboardText(post);
  const hasTitle = titleMax !== undefined;
  const visibleText = truncateAtCutOff(hasTitle ? post.hook.trim() : fullText);
  const fullContent = (
    <Text>
      <ColoredHashtags text={fullText} network={post.network} />
    </Text>
  );
  if (visibleText === fullText) return fullContent;

  const teaser = visibleText.replace(/\n+/g, '\n').replace(/[.,…]$/, '');
  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint={t('editor.preview.showAll')}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.target}
    >
      {isExpanded ? (
        fullContent
      ) : (
        <Text variant={hasTitle ? 'headline' : 'body'}>
          <ColoredHashtags text={teaser} network={post.network} />
          <Text color="textSecondary">{`… ${t('editor.preview.more')}`}</Text>
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget },
});
