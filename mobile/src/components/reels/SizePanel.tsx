import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { getCropRect, getFrameSize, OUTPUT_SIZES, scaleSize } from '../../domain/reels/crop';
import { ASPECT_RATIOS } from '../../domain/reels/reelProject';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { OptionTile } from './OptionTile';
import type { ReelEditing } from './useReelEditing';

const ASPECT_NAMES = { '9:16': 'vertical', '1:1': 'square', '16:9': 'wide' } as const;
const OUTLINE_SCALE = 1 / 60;
const CROP_STEP = 0.125;

const HORIZONTAL_MOVES = [
  { name: 'moveLeft', icon: ArrowLeft, step: -CROP_STEP },
  { name: 'moveRight', icon: ArrowRight, step: CROP_STEP },
] as const;
const VERTICAL_MOVES = [
  { name: 'moveUp', icon: ArrowUp, step: -CROP_STEP },
  { name: 'moveDown', icon: ArrowDown, step: CROP_STEP },
] as const;

export function SizePanel({ editing: { project, applyEdit } }: { editing: ReelEditing }) {
  const { t } = useTranslation();
  const frame = getFrameSize(project.video);
  const crop = getCropRect(frame, project.aspect, project.cropPosition);
  const isCropped = crop.width < frame.width || crop.height < frame.height;
  const moves = crop.width < frame.width ? HORIZONTAL_MOVES : VERTICAL_MOVES;

  return (
    <Card>
      <View role="radiogroup" aria-label={t('reels.size.aspects')} style={styles.options}>
        {ASPECT_RATIOS.map(aspect => (
          <OptionTile
            key={aspect}
            label={aspect}
            isSelected={aspect === project.aspect}
            onSelect={() => applyEdit({ aspect, cropPosition: 0.5 })}
          >
            <View style={styles.sample}>
              <View style={[styles.outline, scaleSize(OUTPUT_SIZES[aspect], OUTLINE_SCALE)]} />
            </View>
            <Text variant="label">{aspect}</Text>
            <Text variant="footnote" color="textMuted" align="center">
              {t(`reels.size.${ASPECT_NAMES[aspect]}`)}
            </Text>
          </OptionTile>
        ))}
      </View>
      <View style={styles.cropRow}>
        <Text variant="footnote" color="textSecondary" style={styles.hint}>
          {t(isCropped ? 'reels.size.dragHint' : 'reels.size.noCrop')}
        </Text>
        {isCropped &&
          moves.map(({ name, icon, step }) => {
            const cropPosition = clamp(project.cropPosition + step, 0, 1);
            return (
              <IconButton
                key={name}
                isFilled
                icon={icon}
                iconSize={18}
                label={t(`reels.size.${name}`)}
                isDisabled={cropPosition === project.cropPosition}
                onPress={() => applyEdit({ cropPosition }, name)}
              />
            );
          })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  sample: { justifyContent: 'center', height: 36 },
  outline: { borderWidth: 2, borderRadius: 4, borderColor: colors.text },
  cropRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  hint: { flex: 1 },
});
