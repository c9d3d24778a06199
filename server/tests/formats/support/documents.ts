import type { SourceClipRef } from '../../../../core/source-clip.ts';
import type { ExportDocument } from '../../../src/formats/export-document.ts';
import { writeExportFile, type WrittenFormat } from '../../../src/formats/export-file.ts';

export const FPS_23_976 = { numerator: 24000, denominator: 1001 };
export const FPS_25 = { numerator: 25, denominator: 1 };
export const FPS_29_97 = { numerator: 30000, denominator: 1001 };

export function createTimebase(frameRate = FPS_25, startTimecodeFrame = 0, isDropFrame = false) {
  return { frameRate, startTimecodeFrame, isDropFrame };
}

/** Gives each word ten frames. */
export function createSegment(speaker: string, startFrame: number, text: string) {
  const words = text.split(' ').map((wordText, index) => ({
    text: wordText,
    startFrame: startFrame + index * 10,
    endFrame: startFrame + (index + 1) * 10,
    confidence: 1,
  }));
  return { speaker, startFrame, endFrame: startFrame + words.length * 10, words };
}

export const VIDEO_MEDIA = {
  fileName: 'interview.mov',
  durationSec: 3600,
  startTimecodeFrame: 0,
  pictureSize: { width: 1920, height: 1080 },
  audioChannelCount: 2,
  audioSampleRate: 48000,
};

export const IMPORTED_CLIP: SourceClipRef = {
  clipName: 'Take 1',
  fileName: 'A001 C002.mov',
  mediaUrl: 'file:///Volumes/Media/A001%20C002.mov',
  assetUid: '0123ABCD',
  assetStart: null,
  reelName: null,
  timebase: createTimebase(FPS_25, 900_000),
  ranges: [{ startFrame: 0, endFrame: 500 }],
};

export function createDocument(overrides: Partial<ExportDocument> = {}): ExportDocument {
  return {
    title: 'Interview',
    language: 'en',
    timebase: createTimebase(),
    media: VIDEO_MEDIA,
    sourceClipRef: null,
    segments: [createSegment('Ana', 250, 'Where were you?'), createSegment('Ben', 300, 'At sea.')],
    cues: [{ startFrame: 250, endFrame: 280, text: 'Where\nwere you?' }],
    selects: [],
    bookmarks: [],
    notes: [],
    options: createOptions({}),
    ...overrides,
  };
}

export function createOptions(overrides: Partial<ExportDocument['options']>) {
  return {
    includeNotes: false,
    includeParagraphMarkers: false,
    addStartTimecode: false,
    ...overrides,
  };
}

export async function exportText(format: WrittenFormat, overrides: Partial<ExportDocument> = {}) {
  const { content } = await writeExportFile(format, createDocument(overrides));
  return content.toString();
}
