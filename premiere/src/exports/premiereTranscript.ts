/** Writes Adobe's transcript format, https://schemas.adobe.com/transcript/v1.0.0. */
import type { FrameRange, Segment } from '../../../core/model.ts';
import { splitSentences } from '../../../core/sentences.ts';
import { listSpeakers } from '../../../core/transcript/speakers.ts';
import { convertToClipSeconds, type ClipTiming } from '../clips/clipTiming.ts';

/** In seconds from the clip's first frame. */
interface TimeSpan {
  start: number;
  duration: number;
}

interface PremiereWord extends TimeSpan {
  type: 'word';
  text: string;
  confidence: number;
  /** True at the end of a sentence. */
  eos: boolean;
  tags: string[];
}

export interface PremiereTranscript {
  language: string;
  speakers: { id: string; name: string }[];
  segments: (TimeSpan & { language: string; speaker: string; words: PremiereWord[] })[];
}

const UNKNOWN_LANGUAGE = '??-??';
const PREMIERE_LANGUAGE_BY_CODE: Record<string, string> = {
  da: 'da-dk',
  de: 'de-de',
  en: 'en-us',
  es: 'es-es',
  fil: 'fil-ph',
  fr: 'fr-fr',
  hi: 'hi-in',
  id: 'id-id',
  it: 'it-it',
  ja: 'ja-jp',
  ko: 'ko-kr',
  ml: 'ml-in',
  ms: 'ms-my',
  nl: 'nl-nl',
  nb: 'nb-no',
  pa: 'pa-in',
  pl: 'pl-pl',
  pt: 'pt-br',
  ru: 'ru-ru',
  sv: 'sv-se',
  te: 'te-in',
  th: 'th-th',
  tr: 'tr-tr',
  vi: 'vi-vn',
  yue: 'zh-hk',
  'zh-Hans': 'cmn-hans',
  'zh-Hant': 'cmn-hant',
};

function convertRange({ startFrame, endFrame }: FrameRange, timing: ClipTiming): TimeSpan {
  return {
    start: convertToClipSeconds(startFrame, timing),
    duration: convertToClipSeconds(endFrame - startFrame, timing),
  };
}

function convertWords({ words, language }: Segment, timing: ClipTiming): PremiereWord[] {
  return splitSentences(words, language).flatMap((sentence) =>
    sentence.map((word, index) => ({
      ...convertRange(word, timing),
      type: 'word',
      text: word.text,
      confidence: word.confidence,
      eos: index === sentence.length - 1,
      tags: [],
    })),
  );
}

/** `segments` must be non-empty and in one language. */
export function buildPremiereTranscript(
  segments: readonly Segment[],
  timing: ClipTiming,
): PremiereTranscript {
  const language = PREMIERE_LANGUAGE_BY_CODE[segments[0].language] ?? UNKNOWN_LANGUAGE;
  const speakerNames = listSpeakers(segments);
  const speakers = speakerNames.map((name) => ({ id: crypto.randomUUID(), name }));
  return {
    language,
    speakers,
    segments: segments.map((segment) => ({
      ...convertRange(segment, timing),
      language,
      speaker: speakers[speakerNames.indexOf(segment.speaker)].id,
      words: convertWords(segment, timing),
    })),
  };
}
