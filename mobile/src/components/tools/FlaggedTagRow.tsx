import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FlaggedTag } from '../../domain/tools/shadowban';
import { spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { ChipGroup, ChoiceChip } from '../ui/Chip';
import { Text } from '../ui/Text';

interface FlaggedTagRowProps {
  flaggedTag: FlaggedTag;
  selectedReplacement: string | undefined;
  onSelect: (replacement: string | undefined) => void;
}

export function FlaggedTagRow({ flaggedTag, selectedReplacement, onSelect }: FlaggedTagRowProps) {
  const { t } = useTranslation();
  const { tag, reason, replacements } = flaggedTag;
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant="bodyStrong" style={styles.tag}>{`#${tag}`}</Text>
        <Badge
          tone="neutral"
          label={selectedReplacement ? t('tools.shadowban.replaced') : t('tools.shadowban.removed')}
        />
      </View>
      <Text variant="footnote" color="textSecondary">
        {t(`tools.reason.${reason}`)}
      </Text>
      <ChipGroup>
        {replacements.map(replacement => {
          const isSelected = replacement === selectedReplacement;
          return (
            <ChoiceChip
              key={replacement}
              label={`#${replacement}`}
              isSelected={isSelected}
              onPress={() => onSelect(isSelected ? undefined : replacement)}
            />
          );
        })}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  tag: { maxWidth: '100%' },
});
