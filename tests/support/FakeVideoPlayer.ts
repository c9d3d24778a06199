import { EventEmitter } from 'node:events';

/** Stands in for expo-video's native player, whose media is always ready. */
export class FakeVideoPlayer {
  /** The player that the screen created last. */
  static latest: FakeVideoPlayer;

  status = 'readyToPlay';
  currentTime = 0;
  playbackRate = 1;
  playing = false;
  private readonly emitter = new EventEmitter();

  constructor(readonly sourceUri: string) {
    FakeVideoPlayer.latest = this;
  }

  addListener(eventName: string, listener: (event: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  emit(eventName: string, event?: object) {
    this.emitter.emit(eventName, event);
  }

  play() {
    this.playing = true;
    this.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emit('playingChange', { isPlaying: false });
  }

  advanceTo(timeSec: number) {
    this.currentTime = timeSec;
    this.emit('timeUpdate', { currentTime: timeSec });
  }
}
