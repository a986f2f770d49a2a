import Slider from '@react-native-community/slider';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { proposeCuts, toggleKeptRange, type ProposedCut } from '../../domain/reels/edits';
import { getAudioNotice } from '../../domain/reels/silence';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { CutList } from './CutList';
import type { Playhead } from './Playhead';
import type { ReelEditing } from './useReelEditing';

/** The slider's steps on each side of the automatic threshold. */
const STEP_COUNT = 5;

export function SilencesPanel({ editing, playhead }: { editing: ReelEditing; playhead: Playhead }) {
  const { project, analysis, applyEdit } = editing;
  const { t } = useTranslation();
  const { system } = useServices();
  const cuts = useMemo(() => proposeCuts(analysis, project), [analysis, project]);
  const notice = getAudioNotice(analysis, cuts.length);
  const currentStep = Math.round((project.thresholdOffset + 1) * STEP_COUNT);

  function changeThreshold(step: number) {
    const thresholdOffset = step / STEP_COUNT - 1;
    // The iOS slider reports each movement of the finger, also within one step.
    if (thresholdOffset === project.thresholdOffset) return;
    system.playHaptic('selection');
    applyEdit({ thresholdOffset }, 'threshold');
  }

  function toggleCut(cut: ProposedCut) {
    applyEdit({ keptRanges: toggleKeptRange(project.keptRanges, cut) });
    playhead.seekTo(cut.startMs);
  }

  if (notice === 'noAudio') {
    return <Banner icon={VolumeOff} message={t('reels.silences.notice.noAudio')} />;
  }

  return (
    <>
      {notice && project.trimsSilences && (
        <Banner icon={AudioLines} message={t(`reels.silences.notice.${notice}`)} />
      )}
      <Card style={styles.card}>
        <SwitchRow
          label={t('reels.silences.toggle')}
          description={project.cuts.length > 0 ? t('reels.silences.hint') : undefined}
          value={project.trimsSilences}
          onChange={trimsSilences => applyEdit({ trimsSilences })}
        />
        {project.trimsSilences && (
          <>
            <Slider
              accessibilityLabel={t('reels.silences.threshold')}
              aria-valuemin={0}
              aria-valuemax={2 * STEP_COUNT}
              aria-valuenow={currentStep}
              minimumValue={0}
              maximumValue={2 * STEP_COUNT}
              step={1}
              value={currentStep}
              onValueChange={changeThreshold}
              minimumTrackTintColor={colors.accent}
              maximumTrackTintColor={colors.border}
              thumbTintColor={colors.text}
              tapToSeek
              style={styles.slider}
            />
            <View style={styles.scale}>
              <Text variant="footnote" color="textSecondary" style={styles.scaleEnd}>
                {t('reels.silences.keepMore')}
              </Text>
              <Text variant="footnote" color="textSecondary">
                {t('reels.silences.automatic')}
              </Text>
              <Text variant="footnote" color="textSecondary" align="right" style={styles.scaleEnd}>
                {t('reels.silences.cutMore')}
              </Text>
            </View>
            {cuts.length > 0 && <CutList cuts={cuts} onToggle={toggleCut} />}
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  slider: { height: sizes.touchTarget, marginTop: -spacing.xs },
  scale: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
  },
  scaleEnd: { flex: 1 },
});
