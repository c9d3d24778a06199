import { isSentenceBoundary } from '../../../../../core/sentences.ts';
import { calculateDotProduct, findMaximumIndex } from '../vectors.ts';
import { getMidpointSec, type TimedWord } from '../words.ts';
import { findSpeakerCentroids } from './clustering.ts';
import { readVoiceSample, type VoiceSample } from './voice-samples.ts';

/** In units of cosine similarity. */
const CHANGE_COST_BETWEEN_SENTENCES = 0.03;
const CHANGE_COST_WITHIN_SENTENCE = 0.15;

export interface AttributedWord extends TimedWord {
  speakerIndex: number;
}

/** Returns the index of the nearest voice sample for each word. Both lists are in time order. */
function findSampleIndexes(words: readonly TimedWord[], samples: readonly VoiceSample[]): number[] {
  const boundariesSec = samples
    .slice(1)
    .map(({ startSec }, index) => (samples[index].endSec + startSec) / 2);
  let sampleIndex = 0;
  return words.map((word) => {
    while (sampleIndex < boundariesSec.length && getMidpointSec(word) > boundariesSec[sampleIndex])
      sampleIndex++;
    return sampleIndex;
  });
}

/** Viterbi search for the speakers with the highest total score, less the cost of each change. */
function findBestSpeakers(
  scoresBySample: readonly number[][],
  getChangeCost: (sampleIndex: number) => number,
): number[] {
  let totals = scoresBySample[0].map(() => 0);
  const predecessorsBySample = scoresBySample.map((scores, sampleIndex) => {
    const leader = findMaximumIndex(totals);
    const totalAfterChange = totals[leader] - getChangeCost(sampleIndex);
    const predecessors = totals.map((total, speaker) =>
      total >= totalAfterChange ? speaker : leader,
    );
    totals = totals.map((total, speaker) => Math.max(total, totalAfterChange) + scores[speaker]);
    return predecessors;
  });

  const speakers = [findMaximumIndex(totals)];
  for (const predecessors of predecessorsBySample.slice(1).reverse()) {
    speakers.push(predecessors[speakers[speakers.length - 1]]);
  }
  return speakers.reverse();
}

export function assignSpeakers(
  words: readonly TimedWord[],
  voiceSamples: readonly VoiceSample[],
  { language, speakerCount }: { language: string; speakerCount?: number },
): AttributedWord[] {
  const observations = voiceSamples.map(readVoiceSample);
  const centroids = findSpeakerCentroids(observations, speakerCount);
  if (centroids.length <= 1) return words.map((word) => ({ ...word, speakerIndex: 0 }));

  const sampleIndexes = findSampleIndexes(words, voiceSamples);
  const sentenceStartSamples = new Set(
    sampleIndexes.filter(
      (_, index) =>
        index > 0 && isSentenceBoundary(words[index - 1].text, words[index].text, language),
    ),
  );
  const speakers = findBestSpeakers(
    observations.map(({ direction, reliability }) =>
      centroids.map((centroid) => reliability * calculateDotProduct(direction, centroid)),
    ),
    (sampleIndex) =>
      sentenceStartSamples.has(sampleIndex)
        ? CHANGE_COST_BETWEEN_SENTENCES
        : CHANGE_COST_WITHIN_SENTENCE,
  );
  return words.map((word, index) => ({ ...word, speakerIndex: speakers[sampleIndexes[index]] }));
}
