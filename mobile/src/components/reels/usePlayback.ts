import { useEffect, useState, useSyncExternalStore } from 'react';
import { findPlayableTime, type Timeline } from '../../domain/reels/timeline';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/ServicesContext';
import type { VideoPlayerProps } from '../../services/VideoPlayer';
import { Playhead } from './Playhead';

export type Playback = ReturnType<typeof usePlayback>;

export function usePlayback(timeline: Timeline, clipDurationMs: number) {
  const navigation = useRootNavigation();
  const { system } = useServices();
  const firstPlayableMs = findPlayableTime(timeline, 0) ?? 0;
  const [playhead] = useState(() => new Playhead(firstPlayableMs));
  const [isPlaying, setIsPlaying] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const pausePlayback = () => setIsPlaying(false);

  useEffect(() => navigation.addListener('blur', () => setIsPlaying(false)), [navigation]);
  useEffect(() => system.subscribeToAppState(() => setIsPlaying(false)), [system]);

  function startPlayback() {
    playhead.seekTo(findPlayableTime(timeline, playhead.positionMs) ?? firstPlayableMs);
    setIsPlaying(true);
  }

  const playerProps: Omit<VideoPlayerProps, 'uri'> = {
    ref: playhead.playerRef,
    isPlaying,
    onLoad: () => playhead.seekTo(playhead.positionMs),
    onProgress(positionMs) {
      if (isPlaying && !playhead.followPlayer(positionMs, timeline)) pausePlayback();
    },
    onEnd() {
      if (isPlaying) playhead.setPosition(clipDurationMs);
      pausePlayback();
    },
    onError() {
      setHasFailed(true);
      pausePlayback();
    },
  };

  return { playhead, isPlaying, hasFailed, playerProps, startPlayback, pausePlayback };
}

/** Renders again only when the result of `selectValue` changes. */
export function usePlayheadValue<Value>(
  playhead: Playhead,
  selectValue: (positionMs: number) => Value,
): Value {
  return useSyncExternalStore(playhead.subscribe, () => selectValue(playhead.positionMs));
}
