import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Cue } from '../../domain/reels/cues';
import type { SubtitleColors, SubtitleLayout } from '../../domain/reels/subtitleStyles';

interface SubtitleLineProps {
  cue: Pick<Cue, 'words' | 'activeWordIndex'>;
  layout: SubtitleLayout;
  colors: SubtitleColors;
  /** Points per output pixel. */
  scale: number;
}

/** Draws a cue as `SubtitleLayout` specifies, which is how the native encoders draw it. */
export function SubtitleLine({ cue, layout, colors, scale }: SubtitleLineProps) {
  const [lineWidth, setLineWidth] = useState(0);
  const boxStyle = {
    paddingHorizontal: layout.padding * scale,
    borderRadius: layout.cornerRadius * scale,
  };
  const lineStyle = {
    backgroundColor: colors.lineBackground,
    transform: [{ scale: Math.min(1, (layout.maxWidth * scale) / lineWidth) }],
  };
  const textStyle = {
    fontSize: layout.fontSize * scale,
    lineHeight: layout.lineHeight * scale,
    textShadowColor: colors.textShadow,
    textShadowRadius: layout.shadowRadius * scale,
  };

  return (
    <View style={styles.container}>
      <View
        onLayout={event => setLineWidth(event.nativeEvent.layout.width)}
        style={[styles.line, boxStyle, lineStyle]}
      >
        {cue.words.map((word, index) => {
          const isActive = index === cue.activeWordIndex;
          const color = isActive ? colors.activeText : colors.text;
          return (
            <View
              key={index}
              style={[boxStyle, isActive && { backgroundColor: colors.activeBackground }]}
            >
              <Text allowFontScaling={false} style={[styles.word, textStyle, { color }]}>
                {word}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider than any line, so that a long line is measured unwrapped.
  container: { width: 4000, alignSelf: 'center', alignItems: 'center', pointerEvents: 'none' },
  line: { flexDirection: 'row' },
  word: { fontWeight: '800', textShadowOffset: { width: 0, height: 0 } },
});
