import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProposedCut } from '../../domain/reels/edits';
import { formatDuration } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/LocaleProvider';
import { colors, tones } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Selectable } from '../ui/Selectable';
import { Text } from '../ui/Text';

interface CutListProps {
  cuts: ProposedCut[];
  onToggle: (cut: ProposedCut) => void;
}

function CutChip({ cut, onToggle }: { cut: ProposedCut } & Pick<CutListProps, 'onToggle'>) {
  const { startMs, endMs, isKept } = cut;
  const { t } = useTranslation();
  const { formatSeconds } = useFormatters();
  const { foreground, background } = isKept ? tones.neutral : tones.danger;
  const values = { time: formatDuration(startMs), seconds: formatSeconds(endMs - startMs) };
  return (
    <Selectable
      role="checkbox"
      label={t('reels.silences.cutLabel', values)}
      isSelected={!isKept}
      onPress={() => onToggle(cut)}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        <Icon icon={isKept ? Check : Scissors} size={14} color={foreground} />
        <Text variant="label" color={foreground} numberOfLines={1}>
          {isKept ? t('reels.silences.kept', values) : t('reels.silences.cut', values)}
        </Text>
      </View>
    </Selectable>
  );
}

export function CutList({ cuts, onToggle }: CutListProps) {
  return (
    <View style={styles.list}>
      <FlashList
        horizontal
        data={cuts}
        renderItem={({ item }) => <CutChip cut={item} onToggle={onToggle} />}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { minHeight: sizes.touchTarget, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.md },
  target: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.capsule,
  },
});
