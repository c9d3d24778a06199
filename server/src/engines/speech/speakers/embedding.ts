import type { InferenceSession } from 'onnxruntime-node';
import { computeSpeakerFeatures } from '../audio/features.ts';
import { amplifySamples, sliceSamples } from '../audio/samples.ts';
import { getDurationSec, getMidpointSec, type TimedWord, type TimeSpan } from '../words.ts';
import { listPhraseSpans } from './phrases.ts';
import { createVoiceSample, MAX_EMBEDDED_SEC, type VoiceSample } from './voice-samples.ts';

/** CAM++ needs several steps to estimate a variance. */
const MIN_EMBEDDED_SEC = 0.15;

function getCentralSpan(span: TimeSpan): TimeSpan {
  const radiusSec = Math.min(getDurationSec(span), MAX_EMBEDDED_SEC) / 2;
  return { startSec: getMidpointSec(span) - radiusSec, endSec: getMidpointSec(span) + radiusSec };
}

/** Returns a CAM++ embedding of the middle of each phrase. */
export async function embedPhrases(
  session: InferenceSession,
  samples: Float32Array,
  words: readonly TimedWord[],
  language: string,
): Promise<VoiceSample[]> {
  const voiceSamples: VoiceSample[] = [];
  for (const span of listPhraseSpans(words, language)) {
    if (getDurationSec(span) < MIN_EMBEDDED_SEC) continue;
    const phraseSamples = amplifySamples(sliceSamples(samples, getCentralSpan(span)));
    const { embedding } = await session.run({ x: computeSpeakerFeatures(phraseSamples) });
    voiceSamples.push(createVoiceSample(span, embedding.data as Float32Array));
  }
  return voiceSamples;
}
