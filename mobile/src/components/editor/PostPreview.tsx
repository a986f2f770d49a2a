import Bookmark from 'lucide-react-native/icons/bookmark';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Heart from 'lucide-react-native/icons/heart';
import ImageIcon from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NETWORK_RULES_VERSION } from '../../data/networkRules';
import { getPostLimits } from '../../domain/networks/limits';
import { NETWORK_NAMES, type NetworkId } from '../../domain/networks/network';
import { parseLocalDate } from '../../domain/planning/calendar';
import type { Post } from '../../domain/posts/post';
import { buildClipboardText } from '../../domain/text/clipboard';
import { useFormatters } from '../../i18n/LocaleProvider';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { NetworkLogo } from '../ui/NetworkLogo';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { PreviewText } from './PreviewText';
import { useReachReport } from './useReachReport';

/** These feeds show the text above the media, and a post there needs none. */
const TEXT_FIRST_NETWORKS: readonly NetworkId[] = ['x', 'linkedin', 'threads', 'facebook'];

function PreviewMedia({ post }: { post: Post }) {
  if (post.photoPath) return <Photo path={post.photoPath} style={styles.photo} />;
  const isVideo = post.videoPath !== null || post.format === 'reel' || post.network === 'youtube';
  if (!isVideo && TEXT_FIRST_NETWORKS.includes(post.network)) return null;
  return (
    <View style={styles.mediaFrame}>
      <Icon icon={isVideo ? Clapperboard : ImageIcon} size={32} color="textSecondary" />
    </View>
  );
}

function FeedPreview({ post }: { post: Post }) {
  const isTextFirst = TEXT_FIRST_NETWORKS.includes(post.network);
  return (
    <>
      {isTextFirst && <PreviewText post={post} />}
      <PreviewMedia post={post} />
      <View style={styles.reactions}>
        <Icon icon={Heart} size={22} />
        <Icon icon={MessageCircle} size={22} />
        <Icon icon={Send} size={22} />
        <View style={styles.spacer} />
        <Icon icon={Bookmark} size={22} />
      </View>
      {!isTextFirst && <PreviewText post={post} />}
    </>
  );
}

/** A story has no caption field, so its text is an overlay. */
function StoryPreview({ post }: { post: Post }) {
  return (
    <View style={styles.story}>
      {post.photoPath && <Photo path={post.photoPath} style={StyleSheet.absoluteFill} />}
      <View style={styles.overlay}>
        <Text variant="label" align="center">
          {buildClipboardText(post)}
        </Text>
      </View>
    </View>
  );
}

export function PostPreview({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { score, tone } = useReachReport(post);
  const network = NETWORK_NAMES[post.network];
  const isStory = post.format === 'story';
  const { hookVisibleChars, captionMax } = getPostLimits(post.network, post.format);
  const hasCutOff = !isStory && hookVisibleChars < captionMax;
  const month = formatDate(parseLocalDate(`${NETWORK_RULES_VERSION}-01`), 'monthWithYear');

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.header}>
          <NetworkLogo network={post.network} size={28} />
          <Text variant="label" style={styles.spacer}>
            {t('editor.preview.destination', {
              network,
              format: t(`common.format.${post.format}`),
            })}
          </Text>
          <Badge tone={tone} label={t('editor.reach.score', { score })} />
        </View>
        {isStory ? <StoryPreview post={post} /> : <FeedPreview post={post} />}
      </Card>
      {hasCutOff && post.status !== 'published' && (
        <Text variant="footnote" color="textSecondary">
          {t('editor.preview.note', { network, month })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  spacer: { flexGrow: 1, maxWidth: '100%' },
  photo: { width: '100%', aspectRatio: 3 / 2 },
  mediaFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 140,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  reactions: { flexDirection: 'row', gap: spacing.md },
  story: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: 234,
    minHeight: 416,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.accentGlow,
  },
  overlay: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.backdrop },
});
