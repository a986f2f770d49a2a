import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { moveTrimEdge } from '../../domain/reels/edits';
import type { TimeRange } from '../../domain/reels/reelProject';
import { useFormatters } from '../../i18n/LocaleProvider';
import { spacing } from '../../theme/metrics';
import { useFontScale } from '../ui/breakpoints';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import type { Playhead } from './Playhead';
import type { ReelEditing } from './useReelEditing';

const STEP_MS = 200;
const SET_BUTTON_MIN_WIDTH = 104;

const EDGES = ['startMs', 'endMs'] as const;

export function TrimPanel({ editing, playhead }: { editing: ReelEditing; playhead: Playhead }) {
  const { project, applyEdit } = editing;
  const { t } = useTranslation();
  const { formatTimecode } = useFormatters();
  const fontScale = useFontScale();

  function moveEdge(edge: keyof TimeRange, timeMs: number, mergeKey?: string) {
    const trim = moveTrimEdge(project.trim, edge, timeMs, project.video.durationMs);
    if (trim[edge] !== project.trim[edge]) applyEdit({ trim }, mergeKey);
    playhead.seekTo(trim[edge]);
  }

  return (
    <Card>
      {EDGES.map(edge => (
        <View key={edge} style={styles.row}>
          <Button
            variant="secondary"
            size="compact"
            label={t(`reels.trim.${edge}.set`)}
            onPress={() => moveEdge(edge, playhead.positionMs)}
            style={[styles.setButton, { flexBasis: SET_BUTTON_MIN_WIDTH * fontScale }]}
          />
          <View style={styles.stepper}>
            <IconButton
              icon={Minus}
              iconSize={18}
              label={t(`reels.trim.${edge}.earlier`)}
              onPress={() => moveEdge(edge, project.trim[edge] - STEP_MS, edge)}
            />
            <Text variant="bodyStrong" style={styles.timecode}>
              {formatTimecode(project.trim[edge])}
            </Text>
            <IconButton
              icon={Plus}
              iconSize={18}
              label={t(`reels.trim.${edge}.later`)}
              onPress={() => moveEdge(edge, project.trim[edge] + STEP_MS, edge)}
            />
          </View>
        </View>
      ))}
      <Text variant="footnote" color="textSecondary">
        {t('reels.trim.hint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
  setButton: { flexGrow: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  timecode: { fontVariant: ['tabular-nums'] },
});
