import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Star from 'lucide-react-native/icons/star';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NETWORK_NAMES } from '../../domain/networks/network';
import type { AutopilotItem, AutopilotReason } from '../../domain/planning/autopilotAngles';
import { formatHashtags } from '../../domain/text/clipboard';
import { sizes, spacing } from '../../theme/metrics';
import { useFormatDateTime } from '../schedule/useFormatDateTime';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { NetworkLogo } from '../ui/NetworkLogo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function ReasonBadge({ reason }: { reason: AutopilotReason }) {
  const { t } = useTranslation();
  switch (reason.kind) {
    case 'keyDate':
      return <Badge icon={Star} label={reason.title} tone="warning" />;
    case 'trend':
      return <Badge icon={TrendingUp} label={reason.trend.label} tone="hashtag" />;
    case 'niche':
      return <Badge label={t('plan.autopilot.niche')} />;
    case 'general':
      return <Badge label={t('plan.autopilot.general')} tone="neutral" />;
  }
}

interface AutopilotItemRowProps {
  item: AutopilotItem;
  onReplace: () => void;
  onRemove: () => void;
}

/** A tap shows the whole post. */
export function AutopilotItemRow({
  item: { post, at, reason },
  onReplace,
  onRemove,
}: AutopilotItemRowProps) {
  const { t } = useTranslation();
  const formatDateTime = useFormatDateTime();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.item}>
      <View style={styles.details}>
        <View accessible role="img" aria-label={NETWORK_NAMES[post.network]}>
          <NetworkLogo network={post.network} size={22} />
        </View>
        <Text variant="label">{formatDateTime(at)}</Text>
        <ReasonBadge reason={reason} />
      </View>
      <View style={styles.body}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.text}
        >
          <Text>{post.hook}</Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={isExpanded ? undefined : 1}>
            {post.caption}
          </Text>
          {isExpanded && (
            <>
              <Text variant="footnote" color="textSecondary">
                {post.cta}
              </Text>
              <Text variant="footnote" color="hashtag">
                {formatHashtags(post.hashtags)}
              </Text>
            </>
          )}
        </Touchable>
        <IconButton
          icon={RefreshCw}
          iconSize={18}
          color="textMuted"
          label={t('plan.autopilot.replace', { hook: post.hook })}
          onPress={onReplace}
        />
        <IconButton
          icon={X}
          iconSize={20}
          color="textMuted"
          label={t('common.removeItem', { item: post.hook })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 6, paddingTop: spacing.md, paddingBottom: 10 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  body: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, gap: 2, minHeight: sizes.touchTarget },
});
