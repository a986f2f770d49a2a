import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import type { VideoPlayerProps } from '../../src/services/VideoPlayer';

/**
 * Tests drive it with `fireEvent(player, 'progress', positionMs)`, and read the last seek and the
 * playing state from its accessibility value and busy state.
 */
export function FakeVideoPlayer({ ref, isPlaying }: VideoPlayerProps) {
  const [seekPositionMs, seekTo] = useState(0);
  useImperativeHandle(ref, () => ({ seekTo }), []);
  return <View testID="video-player" aria-busy={isPlaying} aria-valuenow={seekPositionMs} />;
}
