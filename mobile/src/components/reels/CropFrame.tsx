import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../../domain/reels/crop';
import { colors } from '../../theme/colors';

interface CropFrameProps {
  frameSize: Size;
  cropSize: Size;
  cropPosition: number;
  onMove: (cropPosition: number) => void;
  children: ReactNode;
}

/** The draggable crop over the whole frame. The drag runs on the UI thread and commits once. */
export function CropFrame({ frameSize, cropSize, cropPosition, onMove, children }: CropFrameProps) {
  // The crop spans one axis of the frame, so one of these is zero.
  const travelX = frameSize.width - cropSize.width;
  const travelY = frameSize.height - cropSize.height;
  const travel = Math.max(travelX, travelY);
  const position = useSharedValue(cropPosition);
  useEffect(() => position.set(cropPosition), [position, cropPosition]);

  const dragGesture = usePanGesture({
    testID: 'crop-drag',
    enabled: travel > 0,
    onUpdate: ({ translationX, translationY }) => {
      const translation = travelX > 0 ? translationX : translationY;
      position.set(clamp(cropPosition + translation / travel, 0, 1));
    },
    onDeactivate: () => {
      scheduleOnRN(onMove, position.get());
    },
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * travelX }, { translateY: position.get() * travelY }],
  }));

  return (
    <GestureDetector gesture={dragGesture}>
      <View style={StyleSheet.absoluteFill}>
        <Animated.View style={[cropSize, positionStyle]}>
          <View style={[styles.shade, { inset: -travel, borderWidth: travel }]} />
          {children}
          {travel > 0 && <View style={styles.outline} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', borderColor: colors.backdrop },
  outline: { position: 'absolute', inset: 0, borderWidth: 2, borderColor: colors.text },
});
