import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SUBTITLE_STYLE_IDS, type SubtitleStyleId } from '../../domain/reels/reelProject';
import { getSubtitleLayout, SUBTITLE_PRESETS } from '../../domain/reels/subtitleStyles';
import { findFirstIndexEndingAfter, findRangeAt } from '../../domain/reels/timeline';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme/metrics';
import { subtitleColors } from '../../theme/subtitleColors';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { OptionTile } from './OptionTile';
import type { Playhead } from './Playhead';
import { SubtitleLine } from './SubtitleLine';
import { TranscriptionNotice } from './TranscriptionNotice';
import type { ReelEditing } from './useReelEditing';
import type { TranscriptionTask } from './useTranscription';

const SAMPLE_SCALE = 0.17;
const SAMPLE_MAX_WIDTH = 54;

function StyleSample({ styleId }: { styleId: SubtitleStyleId }) {
  const { t } = useTranslation();
  const { isUppercase, maxWordCount } = SUBTITLE_PRESETS[styleId];
  const words = [t('reels.subtitles.sampleFirstWord'), t('reels.subtitles.sampleSecondWord')]
    .slice(-maxWordCount)
    .map(word => (isUppercase ? word.toUpperCase() : word));
  return (
    <View aria-hidden style={styles.sample}>
      <SubtitleLine
        cue={{ words, activeWordIndex: words.length - 1 }}
        layout={{
          ...getSubtitleLayout(styleId, '9:16'),
          maxWidth: SAMPLE_MAX_WIDTH / SAMPLE_SCALE,
        }}
        colors={subtitleColors[styleId]}
        scale={SAMPLE_SCALE}
      />
    </View>
  );
}

interface SubtitlesPanelProps {
  editing: ReelEditing;
  transcription: TranscriptionTask;
  playhead: Playhead;
}

export function SubtitlesPanel({
  editing: { project, applyEdit },
  transcription,
  playhead,
}: SubtitlesPanelProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasWords = project.words.length > 0;

  function toggleSubtitles(showsSubtitles: boolean) {
    applyEdit({ showsSubtitles });
    if (showsSubtitles && !hasWords) transcription.startTranscription();
    else transcription.cancelTranscription();
  }

  /** Moves the playhead onto a word, so that the preview shows the new style. */
  function selectStyle(subtitleStyleId: SubtitleStyleId) {
    applyEdit({ subtitleStyleId });
    const { words } = project;
    if (findRangeAt(words, playhead.positionMs)) return;
    const word = words[findFirstIndexEndingAfter(words, playhead.positionMs)] ?? words[0];
    if (word) playhead.seekTo(word.startMs);
  }

  function openWords() {
    // A recognition that finished later would replace the typed words.
    transcription.cancelTranscription();
    navigation.navigate('ReelWords', { projectId: project.id });
  }

  return (
    <>
      {project.showsSubtitles && !hasWords && <TranscriptionNotice transcription={transcription} />}
      <Card style={styles.card}>
        <SwitchRow
          label={t('reels.subtitles.toggle')}
          description={project.showsSubtitles ? undefined : t('reels.subtitles.privacy')}
          value={project.showsSubtitles}
          onChange={toggleSubtitles}
        />
        {project.showsSubtitles && hasWords && (
          <View role="radiogroup" aria-label={t('reels.subtitles.styles')} style={styles.options}>
            {SUBTITLE_STYLE_IDS.map(styleId => (
              <OptionTile
                key={styleId}
                label={t(`reels.subtitles.style.${styleId}`)}
                isSelected={styleId === project.subtitleStyleId}
                onSelect={() => selectStyle(styleId)}
              >
                <StyleSample styleId={styleId} />
                <Text variant="badge" color="textMuted" align="center">
                  {t(`reels.subtitles.style.${styleId}`)}
                </Text>
              </OptionTile>
            ))}
          </View>
        )}
        {project.showsSubtitles && (
          <Button
            variant="secondary"
            size="compact"
            icon={PenLine}
            label={t(hasWords ? 'reels.subtitles.editWords' : 'reels.subtitles.typeWords')}
            onPress={openWords}
            style={styles.wordsButton}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: spacing.sm },
  sample: { alignSelf: 'stretch', justifyContent: 'center', height: 26 },
  wordsButton: { marginBottom: spacing.md },
});
