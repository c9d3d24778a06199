import { createConformerScorer } from '../../src/engines/speech/english/fusion.ts';
import type { WhisperMetadata } from '../../src/engines/speech/whisper/metadata.ts';
import { decodeWords } from '../../src/engines/speech/whisper/text-decoding.ts';
import { createTokenizer, joinTexts, simulateConformer } from './fixtures.ts';

const END_TOKEN = 2000;
const UNUSED_PIECES = Array.from({ length: 1500 }, (_, index) => `<${index}>`);

export const FAKE_METADATA: WhisperMetadata = {
  melBinCount: 80,
  encoderLayerCount: 1,
  encoderHeadCount: 1,
  encoderHeadSize: 1,
  decoderLayerCount: 1,
  decoderHeadCount: 1,
  decoderHeadSize: 1,
  maxTokenCount: 448,
  endToken: END_TOKEN,
  startToken: END_TOKEN + 1,
  promptToken: END_TOKEN + 2,
  transcribeToken: END_TOKEN + 3,
  languageTokens: { en: END_TOKEN + 4 },
  noTimestampsToken: END_TOKEN + 5,
  nonSpeechTokens: [],
};

/** Each word of `texts` is one token, whose id is that of an infrequent word. */
function createWordTokenizer(texts: string[]) {
  const words = texts.join('').match(/ \w+/g) ?? [];
  const prefixes = words.flatMap((word) => [...word].map((_, index) => word.slice(0, index + 2)));
  return createTokenizer([...UNUSED_PIECES, ...new Set(prefixes)]);
}

/** Decodes with a model that gives each text its probability, and none to any other. */
export async function decodeWithFakeWhisper(
  probabilityByText: Record<string, number>,
  { terms = [] as string[], conformerText = '', conformerConfidence = 0.95 } = {},
): Promise<string> {
  const tokenizer = createWordTokenizer(Object.keys(probabilityByText));
  const predictCandidates = (sequence: readonly number[]) => {
    const tokens = sequence.slice(sequence.indexOf(FAKE_METADATA.noTimestampsToken) + 1);
    const probabilities = new Float32Array(END_TOKEN + 1);
    for (const [text, probability] of Object.entries(probabilityByText)) {
      const textTokens = [...tokenizer.encodeText(text), END_TOKEN];
      const isPrefix = tokens.every((token, index) => token === textTokens[index]);
      if (isPrefix) probabilities[textTokens[tokens.length]] += probability;
    }
    return Array.from(probabilities, (probability, token) => ({
      token,
      logit: Math.log(probability),
    }))
      .filter(({ logit }) => logit > -Infinity)
      .sort((first, second) => second.logit - first.logit);
  };

  const scorer = conformerText
    ? createConformerScorer(tokenizer, simulateConformer(conformerText, conformerConfidence))
    : undefined;
  const words = await decodeWords(
    { metadata: FAKE_METADATA, tokenizer },
    { predictTokens: async (requests) => requests.map(({ tokens }) => predictCandidates(tokens)) },
    { language: 'en', terms, scorer },
  );
  return joinTexts(words);
}
