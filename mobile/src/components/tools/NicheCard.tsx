import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NicheSuggestion } from '../../domain/tools/suggestNiches';
import { sizes, spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Glow } from '../ui/Glow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { NicheDetails } from './NicheDetails';

interface NicheCardProps {
  suggestion: NicheSuggestion;
  rank: number;
  reasons: string[];
}

export function NicheCard({ suggestion, rank, reasons }: NicheCardProps) {
  const { t } = useTranslation();
  const isBestMatch = rank === 1;
  const [isExpanded, setIsExpanded] = useState(isBestMatch);
  return (
    <Card style={styles.card}>
      {isBestMatch && <Glow origin="left" />}
      <Touchable
        aria-label={t('tools.nicheFinder.results.label', { rank, niche: suggestion.name })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="heading" color="accentText" align="center" style={styles.rank}>
          {rank}
        </Text>
        <View style={styles.title}>
          <Text variant="heading" style={styles.name}>
            {suggestion.name}
          </Text>
          {isBestMatch && <Badge tone="success" label={t('tools.nicheFinder.results.bestMatch')} />}
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
      {reasons.map(reason => (
        <View key={reason} style={styles.reason}>
          <Icon icon={Check} size={15} color="success" />
          <Text variant="footnote" color="textMuted" style={styles.reasonText}>
            {reason}
          </Text>
        </View>
      ))}
      {isExpanded && <NicheDetails suggestion={suggestion} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  rank: { minWidth: 15 },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  name: { maxWidth: '100%' },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reasonText: { flex: 1 },
});
