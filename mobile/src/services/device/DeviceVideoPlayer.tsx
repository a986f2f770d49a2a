import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Video, type VideoRef } from 'react-native-video';
import type { VideoPlayerProps } from '../VideoPlayer';

const PROGRESS_INTERVAL_MS = 33;

/** With the patch in patches/, Android draws into a TextureView, which its parents can clip. */
export function DeviceVideoPlayer({
  ref,
  uri,
  isPlaying,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps) {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);
  useImperativeHandle(
    ref,
    () => ({ seekTo: positionMs => videoRef.current?.seek(positionMs / 1000) }),
    [],
  );
  return (
    <Video
      ref={videoRef}
      source={source}
      paused={!isPlaying}
      resizeMode="stretch"
      ignoreSilentSwitch="ignore"
      allowsExternalPlayback={false}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={() => onLoad()}
      onProgress={({ currentTime }) => onProgress(Math.round(currentTime * 1000))}
      onEnd={onEnd}
      onError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
