import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post } from '../../domain/posts/post';
import { useCopyAndOpen } from '../../hooks/useCopyAndOpen';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { selectNow } from '../../store/clockSlice';
import { useAppSelector } from '../../store/hooks';
import { sizes, spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { useHasLargeText } from '../ui/breakpoints';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Glow } from '../ui/Glow';
import { NetworkLogo } from '../ui/NetworkLogo';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function CountdownBadge({ dueAt }: { dueAt: Date }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useAppSelector(selectNow);
  const minutes = differenceInMinutes(dueAt, now, { roundingMethod: 'ceil' });
  const dayCount = differenceInCalendarDays(dueAt, now);

  if (dayCount < 0) return <Badge tone="warning" label={t('today.nextPost.dueYesterday')} />;
  if (minutes <= 0) return <Badge tone="warning" label={t('today.nextPost.due')} />;
  if (minutes < 60) return <Badge label={t('today.nextPost.inMinutes', { minutes })} />;
  if (dayCount === 0)
    return <Badge label={t('today.nextPost.inHours', { hours: Math.round(minutes / 60) })} />;
  return (
    <Badge
      label={dayCount === 1 ? t('today.nextPost.tomorrow') : formatDate(dueAt, 'shortWeekdayDate')}
    />
  );
}

export function NextPostCard({ post }: { post: Post & { scheduledAt: string } }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useRootNavigation();
  const copyAndOpen = useCopyAndOpen();
  const hasLargeText = useHasLargeText();
  const dueAt = new Date(post.scheduledAt);
  const hook = post.hook || post.caption;

  return (
    <Card>
      <Glow origin="left" />
      <View style={styles.header}>
        <NetworkLogo network={post.network} />
        <Text variant="label" style={styles.title}>
          {t('today.nextPost.title', { time: formatTime(dueAt) })}
        </Text>
        <CountdownBadge dueAt={dueAt} />
      </View>
      <Touchable
        aria-label={t('today.nextPost.open', { hook })}
        onPress={() => navigation.navigate('Editor', { postId: post.id })}
        style={styles.summary}
      >
        {post.photoPath && !hasLargeText && <Photo path={post.photoPath} style={styles.photo} />}
        <Text variant="heading" numberOfLines={3} style={styles.hook}>
          {hook}
        </Text>
      </Touchable>
      <Button
        variant="inverse"
        size="compact"
        icon={Copy}
        label={t('today.nextPost.copyAndOpen')}
        onPress={() => copyAndOpen(post.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, maxWidth: '85%' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  photo: { width: 76, height: 76 },
  hook: { flex: 1 },
});
