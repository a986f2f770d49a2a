import type { Ref } from 'react';

export interface VideoPlayerHandle {
  seekTo(positionMs: number): void;
}

/** The props of a player without controls that stretches the rotated frame over its parent. */
export interface VideoPlayerProps {
  ref: Ref<VideoPlayerHandle>;
  uri: string;
  isPlaying: boolean;
  /** Called when the player is ready to seek. */
  onLoad(): void;
  /** Called about 30 times a second during playback. */
  onProgress(positionMs: number): void;
  onEnd(): void;
  onError(): void;
}
