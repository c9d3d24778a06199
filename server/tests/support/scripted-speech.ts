import { countFrames } from '../../../core/frames.ts';
import type { SegmentContent } from '../../../core/model.ts';
import { getSpan } from '../../../core/transcript/word-timing.ts';
import type { SpeechRecognizer } from '../../src/engines/speech/recognizer.ts';
import { computeWaveform } from '../../src/ffmpeg/waveform.ts';

const PARAGRAPHS = [
  'Listen to the sounds of the machine. It has been running since before the harbour was built.',
  'Does it ever stop? Every day here sounds the same to me.',
  'Only in winter, when the ferry stays in port and the crew goes home.',
];
const FIRST_WORD_FRAME = 25;
const WORD_FRAMES = 8;
const PARAGRAPH_GAP_FRAMES = 14;
const LOW_CONFIDENCE_WORDS = new Set(['harbour', 'ferry']);

/**
 * Returns `PARAGRAPHS` from two alternating speakers, repeated up to `paragraphCount`.
 * The first three span frames 25–161, 175–271 and 285–397.
 */
export function createScriptedSegments(paragraphCount = PARAGRAPHS.length): SegmentContent[] {
  const segments: SegmentContent[] = [];
  for (let index = 0; index < paragraphCount; index++) {
    const firstFrame =
      index === 0 ? FIRST_WORD_FRAME : segments[index - 1].endFrame + PARAGRAPH_GAP_FRAMES;
    const words = PARAGRAPHS[index % PARAGRAPHS.length].split(' ').map((text, wordIndex) => ({
      text,
      startFrame: firstFrame + wordIndex * WORD_FRAMES,
      endFrame: firstFrame + (wordIndex + 1) * WORD_FRAMES,
      confidence: LOW_CONFIDENCE_WORDS.has(text) ? 0.2 : 0.95,
    }));
    segments.push({ speaker: `Speaker ${(index % 2) + 1}`, words, ...getSpan(words) });
  }
  return segments;
}

/** Returns `wordCount` words in paragraphs of 86. At 25 fps, 60,000 words last just under six hours. */
export function createLongTranscript(wordCount: number): SegmentContent[] {
  const wordsPerParagraph = 86;
  const words = createScriptedSegments(Math.ceil(wordCount / 12)).flatMap(
    (segment) => segment.words,
  );
  return Array.from({ length: Math.ceil(wordCount / wordsPerParagraph) }, (_, index) => {
    const paragraphWords = words.slice(
      index * wordsPerParagraph,
      Math.min((index + 1) * wordsPerParagraph, wordCount),
    );
    return {
      speaker: `Speaker ${(index % 2) + 1}`,
      words: paragraphWords,
      ...getSpan(paragraphWords),
    };
  });
}

/** Returns the scripted paragraphs that fit in the media, or none if the media is silent. */
export const fakeRecognizer: SpeechRecognizer = {
  languages: ['en', 'es', 'fr', 'de', 'it', 'ja', 'pt', 'nl', 'ru', 'da', 'el', 'he'],
  async recognize({ mediaPath, media, frameRate }) {
    const peaks = await computeWaveform(mediaPath, media);
    if (peaks.every((peak) => peak === 0)) return [];
    const frameCount = countFrames(media.durationSec, frameRate);
    return createScriptedSegments().filter((segment) => segment.endFrame <= frameCount);
  },
  close: () => Promise.resolve(),
};
