import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { buildTimeline } from '../../domain/reels/timeline';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRequestAccess } from '../../hooks/useRequestAccess';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reelEditUndone, selectCanUndoReelEdit } from '../../store/reelsSlice';
import { spacing } from '../../theme/metrics';
import { useHasLargeText } from '../ui/breakpoints';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StackHeader } from '../ui/StackHeader';
import { PlaybackBar } from './PlaybackBar';
import { ReelPreview } from './ReelPreview';
import { SilencesPanel } from './SilencesPanel';
import { SizePanel } from './SizePanel';
import { SubtitlesPanel } from './SubtitlesPanel';
import { TrimPanel } from './TrimPanel';
import { usePlayback } from './usePlayback';
import type { ReelEditing } from './useReelEditing';
import { useTranscription } from './useTranscription';
import { Waveform } from './Waveform';

const TOOLS = ['silences', 'subtitles', 'size', 'trim'] as const;

export function ReelEditor({ editing }: { editing: ReelEditing }) {
  const { id: projectId, trim, cuts, video, status } = editing.project;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const requestAccess = useRequestAccess();
  const bottomInset = useBottomInset();
  const hasLargeText = useHasLargeText();
  const canUndo = useAppSelector(state => selectCanUndoReelEdit(state, projectId));
  const [tool, setTool] = useState<(typeof TOOLS)[number]>('silences');
  const timeline = useMemo(() => buildTimeline({ trim, cuts }), [trim, cuts]);
  const playback = usePlayback(timeline, video.durationMs);
  const transcription = useTranscription(editing);
  const isExported = status === 'exported';

  function requestExport() {
    const openExport = () => navigation.navigate('ReelExport', { projectId });
    if (isExported) openExport();
    else requestAccess({ kind: 'reelsExported' }, openExport);
  }

  const header = (
    <StackHeader dismissal="close" title={t('reels.editor.title')}>
      <Button
        variant="text"
        label={t(isExported ? 'reels.editor.share' : 'reels.editor.export')}
        isDisabled={transcription.isRunning}
        onPress={requestExport}
      />
    </StackHeader>
  );

  return (
    <Screen header={header} isScrollable={hasLargeText}>
      <View style={hasLargeText ? styles.scrollingLayout : styles.fixedLayout}>
        <View
          style={[styles.preview, hasLargeText ? styles.scrollingPreview : styles.flexiblePreview]}
        >
          <ReelPreview
            editing={editing}
            timeline={timeline}
            playback={playback}
            isCropping={tool === 'size'}
          />
          <View style={styles.undo}>
            <IconButton
              isFilled
              icon={Undo2}
              iconSize={20}
              label={t('common.undo')}
              isDisabled={!canUndo}
              onPress={() => dispatch(reelEditUndone())}
            />
          </View>
        </View>
        <View style={styles.controls}>
          <PlaybackBar playback={playback} timeline={timeline} />
          <Waveform editing={editing} timeline={timeline} playback={playback} />
          <SegmentedControl
            label={t('reels.editor.tools')}
            options={TOOLS.map(value => ({ value, label: t(`reels.editor.tool.${value}`) }))}
            value={tool}
            onChange={setTool}
          />
        </View>
        <View style={!hasLargeText && styles.panel}>
          <ScrollView
            key={tool}
            alwaysBounceVertical={false}
            indicatorStyle="white"
            contentContainerStyle={[styles.panelContent, { paddingBottom: bottomInset }]}
          >
            {tool === 'silences' && (
              <SilencesPanel editing={editing} playhead={playback.playhead} />
            )}
            {tool === 'subtitles' && (
              <SubtitlesPanel
                editing={editing}
                transcription={transcription}
                playhead={playback.playhead}
              />
            )}
            {tool === 'size' && <SizePanel editing={editing} />}
            {tool === 'trim' && <TrimPanel editing={editing} playhead={playback.playhead} />}
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fixedLayout: { flex: 1 },
  scrollingLayout: { marginHorizontal: -spacing.lg },
  preview: { marginHorizontal: spacing.lg },
  flexiblePreview: { flex: 4 },
  scrollingPreview: { height: 280 },
  undo: { position: 'absolute', right: 0, bottom: 0 },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  panel: { flex: 3 },
  panelContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
