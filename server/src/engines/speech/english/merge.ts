/** Corrects Whisper's words with the Conformer's, which follow the sound more closely. */
import { diffArrays } from 'diff';
import {
  getMeanConfidence,
  joinLetters,
  normalizeText,
  splitIntoGroups,
  type RecognizedWord,
} from '../words.ts';
import type { CtcHypothesis, CtcWord } from './conformer.ts';
import type { CtcVocabulary } from './ctc-vocabulary.ts';
import { applyMergeDecisions } from './merge-formatting.ts';
import { alignTokens } from './viterbi.ts';

/** The Conformer spells by ear, so it is trusted with a rare word only when it is sure. */
const MIN_RARE_WORD_CONFIDENCE = 0.75;
const MIN_INSERTION_CONFIDENCE = 0.7;
const MIN_REPLACEMENT_CONFIDENCE = 0.5;
/** Log-likelihood ratios. Below the minimum the words sound alike, as "color" and "colour" do. */
const MIN_ACOUSTIC_MARGIN = 2;
const NEUTRAL_ACOUSTIC_MARGIN = 7;
const MAX_ACOUSTIC_MARGIN = 30;
const ACOUSTIC_MARGIN_WEIGHT = 0.1;
/** Numbers, symbols, acronyms and titles, which the Conformer can only spell out. */
const WRITTEN_FORM_PATTERN = /[\p{N}\p{Sc}&]|\p{Lu}\.?\p{Lu}|\b(?:Mr|Mrs|Ms|Dr|St)\b/u;

interface MergeOptions {
  /** The user's names and terms, which are never replaced. */
  terms: readonly string[];
  isCommonWord: (text: string) => boolean;
}

/** Words on which the two models agree throughout, or differ throughout. */
interface AlignedSpan {
  whisperWords: RecognizedWord[];
  ctcWords: CtcWord[];
  emissions: Float32Array[];
}

function listAlignedSpans(
  whisperWords: readonly RecognizedWord[],
  ctc: CtcHypothesis,
): AlignedSpan[] {
  const getKey = ({ text }: RecognizedWord): string => normalizeText(text);
  const changes = diffArrays(whisperWords.map(getKey), ctc.words.map(getKey));
  const changeGroups = splitIntoGroups(
    changes,
    (change, previous) => !(change.added && previous.removed),
  );

  let whisperIndex = 0;
  let ctcIndex = 0;
  return changeGroups.map((group) => {
    const [whisperStartIndex, ctcStartIndex] = [whisperIndex, ctcIndex];
    for (const { added, removed, count } of group) {
      if (!added) whisperIndex += count;
      if (!removed) ctcIndex += count;
    }
    const startStep = ctcStartIndex === 0 ? 0 : ctc.words[ctcStartIndex - 1].lastStep + 1;
    return {
      whisperWords: whisperWords.slice(whisperStartIndex, whisperIndex),
      ctcWords: ctc.words.slice(ctcStartIndex, ctcIndex),
      emissions: ctc.emissions.slice(startStep, ctc.words.at(ctcIndex)?.firstStep),
    };
  });
}

/** Returns by how much the sound favours the Conformer's words, as a log-likelihood ratio. */
function calculateAcousticMargin(span: AlignedSpan, vocabulary: CtcVocabulary): number {
  const [ctcScore, whisperScore] = [span.ctcWords, span.whisperWords].map((words) => {
    const tokens = words.flatMap(({ text }) => vocabulary.encodeWord(text));
    return alignTokens(span.emissions, tokens, vocabulary.blankToken)?.logProbability ?? -Infinity;
  });
  return ctcScore - whisperScore;
}

/** Compares the models' confidence, adjusted for how strongly the sound favours the Conformer. */
function prefersCtcWords(span: AlignedSpan, vocabulary: CtcVocabulary): boolean {
  const ctcConfidence = getMeanConfidence(span.ctcWords);
  if (span.whisperWords.length === 0) return ctcConfidence >= MIN_INSERTION_CONFIDENCE;

  const margin = Math.min(MAX_ACOUSTIC_MARGIN, calculateAcousticMargin(span, vocabulary));
  if (ctcConfidence < MIN_REPLACEMENT_CONFIDENCE || margin < MIN_ACOUSTIC_MARGIN) return false;
  const adjustment = ACOUSTIC_MARGIN_WEIGHT * Math.log(margin / NEUTRAL_ACOUSTIC_MARGIN);
  return ctcConfidence + adjustment > getMeanConfidence(span.whisperWords);
}

export function mergeHypotheses(
  whisperWords: readonly RecognizedWord[],
  ctc: CtcHypothesis,
  { terms, isCommonWord }: MergeOptions,
): RecognizedWord[] {
  const termWords = new Set(terms.flatMap((term) => term.split(/\s+/)).map(normalizeText));
  const isProtected = ({ text }: RecognizedWord): boolean =>
    WRITTEN_FORM_PATTERN.test(text) || termWords.has(normalizeText(text));
  const isSpelledReliably = ({ text, confidence }: RecognizedWord): boolean =>
    confidence >= MIN_RARE_WORD_CONFIDENCE || isCommonWord(text);

  const decisions = listAlignedSpans(whisperWords, ctc).map((span) => {
    const isReplaced =
      span.ctcWords.length > 0 &&
      joinLetters(span.whisperWords) !== joinLetters(span.ctcWords) &&
      !span.whisperWords.some(isProtected) &&
      span.ctcWords.every(isSpelledReliably) &&
      prefersCtcWords(span, ctc.vocabulary);
    return { whisperWords: span.whisperWords, replacementWords: isReplaced ? span.ctcWords : [] };
  });
  return applyMergeDecisions(decisions, isCommonWord);
}
