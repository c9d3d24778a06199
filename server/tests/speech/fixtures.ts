import {
  createCtcHypothesis,
  type CtcHypothesis,
} from '../../src/engines/speech/english/conformer.ts';
import { CtcVocabulary } from '../../src/engines/speech/english/ctc-vocabulary.ts';
import { WhisperTokenizer } from '../../src/engines/speech/whisper/tokenizer.ts';
import type { TimedWord } from '../../src/engines/speech/words.ts';

/** Returns consecutive words of one second each. */
export function createWords(text: string, { startSec = 0, confidence = 0.9 } = {}): TimedWord[] {
  return text.split(' ').map((wordText, index) => ({
    text: wordText,
    confidence,
    startSec: startSec + index,
    endSec: startSec + index + 1,
  }));
}

export function joinTexts(words: readonly { text: string }[]): string {
  return words.map(({ text }) => text).join(' ');
}

/** Tokens 0 to 255 are the bytes, and `mergedPieces` follow. */
export function createTokenizer(mergedPieces: string[] = []): WhisperTokenizer {
  const pieces = [
    ...Array.from({ length: 256 }, (_, byte) => Buffer.of(byte)),
    ...mergedPieces.map((piece) => Buffer.from(piece)),
  ];
  return new WhisperTokenizer(
    pieces.map((piece, token) => `${piece.toString('base64')} ${token}`).join('\n'),
  );
}

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const CTC_PIECES = [...LETTERS, ...LETTERS.map((letter) => `▁${letter}`), '<blk>'];

/** Emits a letter every second step. Each "_" in `text` stands for one second of silence. */
export function simulateConformer(text: string, confidence = 0.95): CtcHypothesis {
  const vocabulary = new CtcVocabulary(
    CTC_PIECES.map((piece, token) => `${piece} ${token}`).join('\n'),
  );
  const { blankToken } = vocabulary;
  const tokens = text
    .split(' ')
    .flatMap((word) =>
      word === '_'
        ? Array<number>(25).fill(blankToken)
        : [`▁${word[0]}`, ...word.slice(1)].flatMap((piece) => [
            CTC_PIECES.indexOf(piece),
            blankToken,
          ]),
    );
  const emissions = tokens.map((token) =>
    new Float32Array(CTC_PIECES.length).fill(-8).with(token, Math.log(confidence)),
  );
  return createCtcHypothesis(emissions, vocabulary);
}

/** Returns audio that is speech in each of `speechSpansSec`. A sample's value is its time. */
export function createAnalyzedAudio(durationSec: number, ...speechSpansSec: [number, number][]) {
  const isSpeechAt = (timeSec: number) =>
    speechSpansSec.some(([startSec, endSec]) => startSec <= timeSec && timeSec < endSec);
  return {
    samples: new Float32Array(durationSec * 16_000).map((_, index) => index / 16_000),
    speechProbabilities: new Float32Array(Math.ceil(durationSec / 0.032)).map((_, step) =>
      Number(isSpeechAt(step * 0.032)),
    ),
  };
}
