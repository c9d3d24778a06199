import { SAMPLE_RATE } from '../../ffmpeg/audio.ts';
import { computeConformerFeatures, computeEmphasizedSpectrogram } from './audio/features.ts';
import { measureLevels } from './audio/levels.ts';
import { amplifySamples } from './audio/samples.ts';
import { findWordEdges } from './audio/word-edges.ts';
import { runConformer } from './english/conformer.ts';
import { alignWordsByCtc } from './english/ctc-alignment.ts';
import { mergeHypotheses } from './english/merge.ts';
import type { SpeechModels } from './model-loading.ts';
import { alignWordsByAttention } from './whisper/attention-alignment.ts';
import { DecoderSequence } from './whisper/decoder.ts';
import { encodeAudio } from './whisper/encoder.ts';
import { decodeWords } from './whisper/text-decoding.ts';
import type { TimedWord } from './words.ts';

export interface WordRecognitionOptions {
  language: string;
  terms: readonly string[];
}

/** Returns the timed words of at most 30 s of audio. The Conformer assists with English only. */
export async function recognizeWords(
  { whisper, conformer }: SpeechModels,
  recordedSamples: Float32Array,
  { language, terms }: WordRecognitionOptions,
): Promise<TimedWord[]> {
  const samples = amplifySamples(recordedSamples);
  const spectrogram = computeEmphasizedSpectrogram(samples);
  const levels = measureLevels(spectrogram);
  const ctc =
    language === 'en' ? await runConformer(conformer, computeConformerFeatures(spectrogram)) : null;

  const encoderOutputs = await encodeAudio(whisper.encoder, samples, whisper.metadata.melBinCount);
  const createSequence = (): DecoderSequence =>
    new DecoderSequence(whisper.decoder, encoderOutputs, whisper.metadata);
  const draftWords = ctc?.words ?? [];
  const whisperWords = await decodeWords(whisper, createSequence, { language, terms, draftWords });

  const words = ctc
    ? mergeHypotheses(whisperWords, ctc, {
        terms,
        isCommonWord: (text) => whisper.tokenizer.isCommonWord(text),
      })
    : whisperWords;
  if (words.length === 0) return [];

  const durationSec = samples.length / SAMPLE_RATE;
  const anchoredWords =
    (ctc && alignWordsByCtc(words, ctc, levels)) ??
    (await alignWordsByAttention(whisper, createSequence(), words, { language, durationSec }));
  return findWordEdges(anchoredWords, levels.total);
}
