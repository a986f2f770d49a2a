import { createRef } from 'react';
import { findPlayableTime, type Timeline } from '../../domain/reels/timeline';
import type { VideoPlayerHandle } from '../../services/VideoPlayer';

/** A new seek cancels the previous one, so faster seeks would never show a frame. */
const SCRUB_SEEK_INTERVAL_MS = 100;
/** Progress up to this far after the target of a seek shows that the seek has finished. */
const MAX_SEEK_OVERSHOOT_MS = 1000;

/** The playback position in source time. It lives outside React, as it changes with each frame. */
export class Playhead {
  readonly playerRef = createRef<VideoPlayerHandle>();
  private readonly listeners = new Set<() => void>();
  private seekTargetMs: number | null = null;
  private lastSeekTime = 0;

  constructor(public positionMs: number) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  seekTo(positionMs: number): void {
    this.seekTargetMs = positionMs;
    this.lastSeekTime = Date.now();
    this.playerRef.current?.seekTo(positionMs);
    this.setPosition(positionMs);
  }

  /** Call `seekTo` when the gesture ends. */
  scrubTo(positionMs: number): void {
    if (Date.now() - this.lastSeekTime >= SCRUB_SEEK_INTERVAL_MS) this.seekTo(positionMs);
    else this.setPosition(positionMs);
  }

  /** Follows the player and skips the cuts of `timeline`. Returns false at the end of the output. */
  followPlayer(positionMs: number, timeline: Timeline): boolean {
    if (this.isStale(positionMs)) return true;
    this.seekTargetMs = null;
    const playableMs = findPlayableTime(timeline, positionMs);
    if (playableMs !== null && playableMs > positionMs) this.seekTo(playableMs);
    else this.setPosition(positionMs);
    return playableMs !== null;
  }

  setPosition(positionMs: number): void {
    this.positionMs = positionMs;
    this.listeners.forEach(listener => listener());
  }

  /** The player keeps reporting its old position until a seek has finished. */
  private isStale(positionMs: number): boolean {
    if (this.seekTargetMs === null) return false;
    return positionMs < this.seekTargetMs || positionMs > this.seekTargetMs + MAX_SEEK_OVERSHOOT_MS;
  }
}
