import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShadowbanReport } from '../../domain/tools/shadowban';
import { tones } from '../../theme/colors';
import { useHasLargeText } from '../ui/breakpoints';
import { Card } from '../ui/Card';
import { Glow } from '../ui/Glow';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';
import { TAG_STATUS_STYLES } from './tagStatusStyles';

export function ShadowbanSummary({ report }: { report: ShadowbanReport }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { tags, flaggedTags, fineTags } = report;
  const worstStatus = flaggedTags[0]?.flag ?? 'fine';
  const isFine = worstStatus === 'fine';
  return (
    <Card style={!hasLargeText && styles.row}>
      <Glow origin="left" />
      <ProgressRing
        progress={fineTags.length / tags.length}
        text={`${fineTags.length}/${tags.length}`}
        accessibilityLabel={t('tools.shadowban.fineRatio', {
          fine: fineTags.length,
          total: tags.length,
        })}
        color={tones[TAG_STATUS_STYLES[worstStatus].tone].foreground}
        size={64}
      />
      <View style={[styles.text, !hasLargeText && styles.column]}>
        <Text role="heading" variant="heading">
          {isFine
            ? t('tools.shadowban.fineTitle')
            : t('tools.shadowban.flaggedTitle', { count: flaggedTags.length })}
        </Text>
        <Text variant="footnote" color="textMuted">
          {isFine ? t('tools.shadowban.fineMessage') : t('tools.shadowban.flaggedMessage')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: 2 },
  column: { flex: 1 },
});
