import { usesWordSpaces } from '../../../../../core/languages.ts';
import { normalizeText } from '../words.ts';
import type { Candidate } from './decoder.ts';
import type { TextScorer } from './text-scorer.ts';
import type { WhisperTokenizer } from './tokenizer.ts';

/** Added to logits. Starting a term needs support from the audio; completing it needs less. */
const START_BIAS = 3;
const CONTINUATION_BIAS = 6;
const MAX_BIAS = 12;
/** Ids are in order of frequency. These include " and" and " will", as in "Andoni" and "Will". */
const FREQUENT_TOKEN_COUNT = 1500;

interface TermToken {
  prefix: number[];
  token: number;
  /** The term's text from `token` on. */
  remainder: string;
  bias: number;
}

function isFrequentToken(tokenizer: WhisperTokenizer, token: number): boolean {
  const lowercaseTokens = tokenizer.encodeText(tokenizer.decodeTokens([token]).toLowerCase());
  return [[token], lowercaseTokens].some(
    (tokens) => tokens.length === 1 && tokens[0] < FREQUENT_TOKEN_COUNT,
  );
}

/** A frequent first token has no bias of its own, which would change ordinary speech. */
function listTermTokens(tokenizer: WhisperTokenizer, text: string): TermToken[] {
  const tokens = tokenizer.encodeText(text);
  const isFrequent = isFrequentToken(tokenizer, tokens[0]);
  if (isFrequent && tokens.length === 1) return [];

  const leadingBiases = isFrequent ? [0, START_BIAS] : [START_BIAS];
  return tokens.map((token, index) => ({
    prefix: tokens.slice(0, index),
    token,
    remainder: tokenizer.decodeTokens(tokens.slice(index)),
    bias: leadingBiases[index] ?? CONTINUATION_BIAS,
  }));
}

/** A term that has begun keeps its bias, because a name is often mumbled towards its end. */
function addSupport(bias: number, support: number): number {
  return Math.min(MAX_BIAS, bias + (bias === CONTINUATION_BIAS ? Math.max(0, support) : support));
}

/**
 * Returns a function that raises the logit of each candidate that would start or continue a term
 * after `tokens`: by more where `scorer` hears the rest of the term, and by less where it does not.
 * Unlike a prompt, this takes any number of terms and cannot distract the decoder.
 */
export function createTermBiaser(
  tokenizer: WhisperTokenizer,
  terms: readonly string[],
  language: string,
  scorer?: Pick<TextScorer, 'measureSupport'>,
): (sortedCandidates: Candidate[], tokens: readonly number[]) => Candidate[] {
  const separator = usesWordSpaces(language) ? ' ' : '';
  const termTokens = terms.flatMap((term) => listTermTokens(tokenizer, separator + term.trim()));

  return (candidates, tokens) => {
    // A term competes with other words, but must not displace the punctuation before it.
    if (!normalizeText(tokenizer.decodeTokens([candidates[0].token]))) return candidates;

    const text = tokenizer.decodeTokens(tokens);
    const nextTermTokens = termTokens.filter(({ prefix }) =>
      prefix.every((token, index) => token === tokens.at(index - prefix.length)),
    );
    return candidates.map(({ token, logit }) => {
      const biases = nextTermTokens
        .filter((termToken) => termToken.token === token)
        .map(({ remainder, bias }) =>
          addSupport(bias, scorer?.measureSupport(text, remainder) ?? 0),
        );
      return { token, logit: logit + Math.max(0, ...biases) };
    });
  };
}
