import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPostInstant, type Post } from '../../domain/posts/post';
import { colors, tones } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { StatusBadge } from '../schedule/StatusBadge';
import { useHasLargeText } from '../ui/breakpoints';
import { Icon } from '../ui/Icon';
import { NetworkLogo } from '../ui/NetworkLogo';
import { Photo } from '../ui/Photo';
import { POST_TYPE_ICONS } from '../ui/postTypeIcons';
import { Text } from '../ui/Text';

const POST_TYPE_TONES = {
  engage: tones.hashtag,
  soft_sell: tones.success,
  story: tones.warning,
  teach: tones.accent,
};

export interface PostSummaryProps {
  post: Post;
  formatInstant: (date: Date) => string;
}

export function usePostLabels({ post, formatInstant }: PostSummaryProps) {
  const { t } = useTranslation();
  const instant = getPostInstant(post);
  return {
    title: post.hook || post.caption || t('plan.untitled'),
    time: instant ? formatInstant(new Date(instant)) : t('plan.agenda.noTime'),
  };
}

/** A post's thumbnail, network, time, status and hook. */
export function PostSummary({ post, formatInstant }: PostSummaryProps) {
  const { title, time } = usePostLabels({ post, formatInstant });
  const { foreground, background } = POST_TYPE_TONES[post.postType];
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.summary, hasLargeText && styles.stackedSummary]}>
      {post.photoPath ? (
        <Photo path={post.photoPath} style={styles.thumbnail} />
      ) : (
        <View style={[styles.thumbnail, { backgroundColor: colors[background] }]}>
          <Icon
            icon={post.videoPath ? Clapperboard : POST_TYPE_ICONS[post.postType]}
            size={24}
            color={foreground}
          />
        </View>
      )}
      <View style={[styles.text, !hasLargeText && styles.column]}>
        <View style={styles.details}>
          <NetworkLogo network={post.network} size={20} />
          <Text variant="label">{time}</Text>
          <StatusBadge status={post.status} />
        </View>
        <Text numberOfLines={hasLargeText ? 3 : 2}>{title}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedSummary: { flexDirection: 'column', alignItems: 'stretch' },
  thumbnail: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  text: { gap: spacing.xs },
  column: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
});
