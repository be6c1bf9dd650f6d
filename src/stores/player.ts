import { createStore } from 'zustand/vanilla';

import { clampNumber } from '@/lib/numbers';
import { SECOND_MS } from '@/lib/time/durations';
import {
  interpolateFrame,
  type Keyframe,
  type PlaybackFrame,
} from '@/lib/tracks/playback';

const SPEED_FACTOR = 240;
const MIN_DURATION_MS = 8 * SECOND_MS;
const MAX_DURATION_MS = 45 * SECOND_MS;

type PlayerState = {
  /** Null while the player is closed. */
  frame: PlaybackFrame | null;
  progress: number;
  isPlaying: boolean;
};

export type Player = ReturnType<typeof createPlayer>;

/** Playback state lives outside React, so only its subscribers render on each frame. */
export function createPlayer() {
  const state = createStore<PlayerState>(() => ({
    frame: null,
    progress: 0,
    isPlaying: false,
  }));
  let keyframes: Keyframe[] = [];
  let frameRequestId = 0;

  function setProgress(unclampedProgress: number) {
    const progress = clampNumber(unclampedProgress, 0, 1);
    state.setState({ progress, frame: interpolateFrame(keyframes, progress) });
  }

  function pause() {
    cancelAnimationFrame(frameRequestId);
    state.setState({ isPlaying: false });
  }

  function play() {
    const costMs = keyframes.at(-1)!.costMs;
    const durationMs = clampNumber(
      costMs / SPEED_FACTOR,
      MIN_DURATION_MS,
      MAX_DURATION_MS,
    );
    const { progress } = state.getState();
    const startProgress = progress < 1 ? progress : 0;
    let startTimeMs: number | null = null;

    function advanceFrame(timeMs: number) {
      startTimeMs ??= timeMs;
      setProgress(startProgress + (timeMs - startTimeMs) / durationMs);
      if (state.getState().progress < 1) {
        frameRequestId = requestAnimationFrame(advanceFrame);
      } else {
        pause();
      }
    }

    cancelAnimationFrame(frameRequestId);
    state.setState({ isPlaying: true });
    frameRequestId = requestAnimationFrame(advanceFrame);
  }

  return {
    state,
    play,
    pause,

    /** Does nothing without keyframes. */
    open(newKeyframes: Keyframe[]) {
      if (newKeyframes.length > 0) {
        keyframes = newKeyframes;
        setProgress(0);
        play();
      }
    },

    seek(progress: number) {
      pause();
      setProgress(progress);
    },

    close() {
      pause();
      state.setState({ frame: null });
    },
  };
}
