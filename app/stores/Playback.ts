import type { VideoPlayer } from 'expo-video';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { convertFrameToSeconds, convertSecondsToFrame } from '../../core/frames.ts';
import type { FrameRange, FrameRate } from '../../core/model.ts';
import { clampFrame } from '../../core/transcript/word-timing.ts';

export interface PlaybackState {
  frame: number;
  isPlaying: boolean;
  speed: number;
  mediaStatus: 'loading' | 'ready' | 'error';
  /** Increases with every `seekToFrame`, which distinguishes a seek from the progress of playback. */
  seekCount: number;
  /** The ranges that are playing back to back, or null during normal playback. */
  playlist: { ranges: readonly FrameRange[]; index: number; isLooping: boolean } | null;
}

const TIME_UPDATE_INTERVAL_SEC = 1 / 30;
const SEEK_TOLERANCE_SEC = 0.3;
const SEEK_TIMEOUT_MS = 1000;

/** Controls a player in frames. Without playable media, seeking still moves the playhead. */
export class Playback {
  readonly store: StoreApi<PlaybackState>;
  /** Set only while the player has loaded its media. */
  private player: VideoPlayer | null = null;
  /** Seeking is asynchronous: until it completes, time updates report the previous position. */
  private pendingSeek: { timeSec: number; deadlineMs: number } | null = null;

  constructor(
    private frameRate: FrameRate,
    public frameCount: number,
    initialFrame: number,
  ) {
    this.store = createStore<PlaybackState>(() => ({
      frame: initialFrame,
      isPlaying: false,
      speed: 1,
      mediaStatus: 'loading',
      seekCount: 0,
      playlist: null,
    }));
  }

  /** Controls `player` until the returned function is called. The playhead carries over. */
  attachPlayer(player: VideoPlayer): () => void {
    player.preservesPitch = true;
    const handleStatus = (status: VideoPlayer['status']): void => {
      if (status === 'error') this.releasePlayer('error');
      if (status !== 'readyToPlay' || this.player === player) return;
      this.player = player;
      this.store.setState({ mediaStatus: 'ready' });
      this.movePlayhead(this.store.getState().frame);
    };
    const subscriptions = [
      player.addListener('statusChange', ({ status }) => handleStatus(status)),
      player.addListener('timeUpdate', ({ currentTime }) => this.handleTimeUpdate(currentTime)),
      player.addListener('playToEnd', () => this.playNextRange()),
      player.addListener('playingChange', ({ isPlaying }) => {
        player.timeUpdateEventInterval = isPlaying ? TIME_UPDATE_INTERVAL_SEC : 0;
        this.store.setState({ isPlaying });
      }),
    ];
    handleStatus(player.status);
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      this.releasePlayer('loading');
    };
  }

  setMediaTiming(frameRate: FrameRate, frameCount: number): void {
    this.frameRate = frameRate;
    this.frameCount = frameCount;
  }

  getFrame(): number {
    return this.store.getState().frame;
  }

  seekToFrame(frame: number): void {
    this.movePlayhead(frame);
    this.store.setState(({ seekCount }) => ({ playlist: null, seekCount: seekCount + 1 }));
  }

  stepFrames(frameOffset: number): void {
    this.pause();
    this.seekToFrame(this.getFrame() + frameOffset);
  }

  play(): void {
    if (!this.player) return;
    if (this.getFrame() >= this.frameCount - 1) this.movePlayhead(0);
    this.player.playbackRate = this.store.getState().speed;
    this.player.play();
    this.store.setState({ isPlaying: true });
  }

  pause(): void {
    // A buffering player reports that it is not playing, but resumes unless it is paused.
    const wasPlaying = this.store.getState().isPlaying;
    this.player?.pause();
    if (!wasPlaying) return;
    this.store.setState({ isPlaying: false });
    // The player has moved on since the last time update; this makes picture and timecode agree.
    this.movePlayhead(this.getFrame());
  }

  setSpeed(speed: number): void {
    this.store.setState({ speed });
    if (this.player && this.store.getState().isPlaying) this.player.playbackRate = speed;
  }

  playRanges(ranges: readonly FrameRange[], { isLooping }: { isLooping: boolean }): void {
    if (ranges.length === 0) return;
    this.movePlayhead(ranges[0].startFrame);
    if (!this.player) return;
    this.store.setState({ playlist: { ranges, index: 0, isLooping } });
    this.play();
  }

  /** Pauses, so that the next `play` continues with normal playback. */
  stopRanges(): void {
    this.pause();
    this.store.setState({ playlist: null });
  }

  private releasePlayer(mediaStatus: PlaybackState['mediaStatus']): void {
    this.player = null;
    this.store.setState({ mediaStatus, isPlaying: false, playlist: null });
  }

  private movePlayhead(requestedFrame: number): void {
    const frame = clampFrame(requestedFrame, 0, this.frameCount - 1);
    this.store.setState({ frame });
    if (!this.player) return;
    // Players round a time on a frame boundary to either side, so seek to the middle of the frame.
    const timeSec = convertFrameToSeconds(frame + 0.5, this.frameRate);
    this.pendingSeek = { timeSec, deadlineMs: Date.now() + SEEK_TIMEOUT_MS };
    this.player.currentTime = timeSec;
  }

  private isStaleTime(timeSec: number): boolean {
    if (!this.pendingSeek || Date.now() > this.pendingSeek.deadlineMs) return false;
    return Math.abs(timeSec - this.pendingSeek.timeSec) > SEEK_TOLERANCE_SEC;
  }

  private handleTimeUpdate(timeSec: number): void {
    const { isPlaying, playlist } = this.store.getState();
    if (!isPlaying || this.isStaleTime(timeSec)) return;
    this.pendingSeek = null;
    const frame = clampFrame(
      convertSecondsToFrame(timeSec, this.frameRate),
      0,
      this.frameCount - 1,
    );
    if (playlist && frame >= playlist.ranges[playlist.index].endFrame) this.playNextRange();
    else this.store.setState({ frame });
  }

  private playNextRange(): void {
    const { playlist } = this.store.getState();
    if (!playlist) {
      // Android's player does not pause at the end, and would resume after the next seek.
      this.player?.pause();
      this.store.setState({ isPlaying: false, frame: this.frameCount - 1 });
      return;
    }
    const index = (playlist.index + 1) % playlist.ranges.length;
    if (index === 0 && !playlist.isLooping) {
      this.stopRanges();
      return;
    }
    this.store.setState({ playlist: { ...playlist, index } });
    this.movePlayhead(playlist.ranges[index].startFrame);
    this.play();
  }
}
