import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { VideoPlayerProps } from '../../src/services/VideoPlayer';
import { SAMPLE_CLIP_URL } from './sampleClipUrl';

const PROGRESS_INTERVAL_MS = 33;

export function PreviewVideoPlayer({
  ref,
  isPlaying,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportProgress = useEffectEvent(onProgress);

  useImperativeHandle(ref, () => ({
    seekTo(positionMs) {
      if (videoRef.current) videoRef.current.currentTime = positionMs / 1000;
    },
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !isPlaying) return;
    // `play` rejects when `pause` interrupts it.
    void Promise.allSettled([video.play()]);
    const timer = setInterval(
      () => reportProgress(Math.round(video.currentTime * 1000)),
      PROGRESS_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      video.pause();
    };
  }, [isPlaying]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      playsInline
      preload="auto"
      src={SAMPLE_CLIP_URL}
      onLoadedData={onLoad}
      onEnded={onEnd}
      onError={onError}
      style={{ width: '100%', height: '100%', objectFit: 'fill' }}
    />
  );
}
