import { createVideoPlayer, type SourceLoadEventPayload } from 'expo-video';
import type { DeviceFile, MediaMetadata } from './FileService.ts';

const LOAD_TIMEOUT_MS = 30_000;

/** iOS also emits `sourceLoad` for a file that failed to load, without a valid duration. */
function convertToMetadata(event: SourceLoadEventPayload): MediaMetadata | null {
  if (!Number.isFinite(event.duration) || event.duration <= 0) return null;
  const videoTrack = event.availableVideoTracks.at(0);
  const framesPerSecond = videoTrack?.frameRate ?? 0;
  return {
    durationSec: event.duration,
    hasVideo: videoTrack !== undefined,
    framesPerSecond: framesPerSecond > 0 ? framesPerSecond : null,
  };
}

export async function readMediaMetadata({ uri }: DeviceFile): Promise<MediaMetadata | null> {
  const player = createVideoPlayer(uri);
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve) => {
      timer = setTimeout(() => resolve(null), LOAD_TIMEOUT_MS);
      player.addListener('sourceLoad', (event) => {
        if (event.videoSource) resolve(convertToMetadata(event));
      });
      player.addListener('statusChange', ({ status }) => {
        if (status === 'error') resolve(null);
      });
    });
  } finally {
    clearTimeout(timer);
    player.release();
  }
}
