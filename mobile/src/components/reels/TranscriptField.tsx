import { useId, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { detectSilences } from '../../domain/reels/silence';
import { editTranscript } from '../../domain/reels/transcriptEdit';
import { joinWords } from '../../domain/reels/words';
import { colors } from '../../theme/colors';
import { TextField } from '../ui/TextField';
import type { ReelEditing } from './useReelEditing';

/** Saves each keystroke, so that closing the sheet in any way keeps the text. */
export function TranscriptField({ editing }: { editing: ReelEditing }) {
  const { project, analysis, applyEdit } = editing;
  const { t } = useTranslation();
  const mergeKey = useId();
  const [text, setText] = useState(() => joinWords(project.words));
  const silences = useMemo(
    () => detectSilences(analysis, project.thresholdOffset),
    [analysis, project.thresholdOffset],
  );

  function changeText(newText: string) {
    setText(newText);
    applyEdit(editTranscript(project, newText, project.video.durationMs, silences), mergeKey);
  }

  return (
    <TextField
      multiline
      autoFocus={text === ''}
      label={t('reels.words.label')}
      placeholder={t('reels.words.placeholder')}
      hint={t(`reels.words.hint.${project.wordSource}`)}
      value={text}
      onChangeText={changeText}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { height: 180, backgroundColor: colors.surfaceSunken },
});
