import { SAMPLE_RATE } from '../../ffmpeg/sample-rate.ts';
import type { AnalyzedAudio } from './audio/chunking.ts';
import { computeEmphasizedSpectrogram } from './audio/features.ts';
import { measureLevels } from './audio/levels.ts';
import { amplifySamples } from './audio/samples.ts';
import { findWordEdges } from './audio/word-edges.ts';
import { CTC_STEP_SEC, runConformer } from './english/conformer.ts';
import { alignWordsByCtc } from './english/ctc-alignment.ts';
import { createConformerScorer } from './english/fusion.ts';
import type { ConformerModel, WhisperModel } from './model-loading.ts';
import type { Recognition } from './speech-coverage.ts';
import { alignWordsByAttention } from './whisper/attention-alignment.ts';
import { TokenDecoder } from './whisper/decoder.ts';
import { encodeAudio } from './whisper/encoder.ts';
import { decodeWords } from './whisper/text-decoding.ts';

export interface WordRecognitionModels {
  whisper: WhisperModel;
  /** Only for English. */
  conformer?: ConformerModel;
}

export interface WordRecognitionOptions {
  language: string;
  terms: readonly string[];
}

/** Returns the timed words of at most 30 s of audio. */
export async function recognizeWords(
  { whisper, conformer }: WordRecognitionModels,
  audio: AnalyzedAudio,
  { language, terms }: WordRecognitionOptions,
): Promise<Recognition> {
  const samples = amplifySamples(audio.samples);
  const spectrogram = computeEmphasizedSpectrogram(samples);
  const levels = measureLevels(spectrogram);
  const ctc = conformer && (await runConformer(conformer, spectrogram, audio.speechProbabilities));

  // Merging positions loses fine detail of the sound, which only the Conformer can supply again.
  const { tensors, positions } = await encodeAudio(
    whisper.encoder,
    { ...audio, samples },
    { melBinCount: whisper.metadata.melBinCount, mergesPairs: ctc !== undefined },
  );
  const decoder = new TokenDecoder(whisper.decoder, tensors, whisper.metadata);
  const words = await decodeWords(whisper, decoder, {
    language,
    terms,
    draftWords: ctc?.words,
    scorer: ctc && createConformerScorer(whisper.tokenizer, ctc),
  });
  const referenceWords = ctc?.words.map(({ text, confidence, firstStep, lastStep }) => ({
    text,
    confidence,
    startSec: firstStep * CTC_STEP_SEC,
    endSec: lastStep * CTC_STEP_SEC,
  }));
  if (words.length === 0) return { words: [], referenceWords };

  const durationSec = samples.length / SAMPLE_RATE;
  const anchoredWords =
    (ctc && alignWordsByCtc(words, ctc, levels)) ??
    (await alignWordsByAttention(whisper, decoder, words, { language, durationSec, positions }));
  return { words: findWordEdges(anchoredWords, levels.total), referenceWords };
}
