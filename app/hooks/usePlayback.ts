import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { countFrames } from '../../core/frames.ts';
import { Playback, type PlaybackState } from '../stores/Playback.ts';
import { useProject } from './useOpenProject.ts';

/** Creates the screen's playback controller, for `MediaPlayer`. It pauses when the screen blurs. */
export function usePlayback(initialFrame = 0): Playback {
  const { timebase, durationSec } = useProject();
  const { frameRate } = timebase;
  const frameCount = countFrames(durationSec, frameRate);
  const [playback] = useState(() => new Playback(frameRate, frameCount, initialFrame));
  // The server's measurement replaces the importer's estimate while a project is being transcribed.
  useEffect(
    () => playback.setMediaTiming(frameRate, frameCount),
    [playback, frameRate, frameCount],
  );
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', () => playback.pause()), [navigation, playback]);
  return playback;
}

/** Renders only when the selected value changes, so select the least that the component needs. */
export function usePlaybackState<Value>(
  playback: Playback,
  selector: (state: PlaybackState) => Value,
): Value {
  return useStore(playback.store, selector);
}

/** Renders on every frame. */
export function useCurrentFrame(playback: Playback): number {
  return usePlaybackState(playback, (state) => state.frame);
}
