import type { VideoPlayer } from 'expo-video';
import { Playback } from '../../../app/stores/Playback.ts';
import { FakeVideoPlayer } from '../../support/FakeVideoPlayer.ts';

it('seeks by the measured frame rate once it replaces the estimated one', () => {
  const player = new FakeVideoPlayer('Interview.mp4');
  const playback = new Playback({ numerator: 25, denominator: 1 }, 500, 0);
  playback.attachPlayer(player as unknown as VideoPlayer);
  playback.setMediaTiming({ numerator: 50, denominator: 1 }, 1000);

  playback.seekToFrame(600);

  expect(player.currentTime).toBe(12.01);
});
