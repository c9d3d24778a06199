import { calculateSum } from '../vectors.ts';
import type { Candidate, TokenPredictor } from './decoder.ts';

const BEAM_WIDTH = 2;
/** A hypothesis this far below the best score is dropped, so most steps have only one. */
const BEAM_MARGIN = 2;
/** The second hypothesis rarely lasts more than two steps. */
const PROPOSAL_LENGTH_BY_RANK = [4, 1];

export interface SearchStart {
  initialTokens: readonly number[];
  logProbability: number;
}

interface Hypothesis extends SearchStart {
  /** The tokens after `initialTokens`. Those of a finished hypothesis end with `endToken`. */
  tokens: number[];
  probabilities: number[];
  externalScore: number;
}

interface SearchOptions {
  starts: readonly SearchStart[];
  endToken: number;
  /** Includes the initial tokens. */
  maxTokenCount: number;
  /** Returns the permitted `candidates` to follow `tokens`, with any bias added to their logits. */
  adjustCandidates(candidates: Candidate[], tokens: readonly number[]): Candidate[];
  /**
   * Returns another model's log-probability of `tokens` followed by `token`. Null means that it
   * cannot judge `token`, which is then chosen if, and only if, it has the highest logit.
   */
  scoreToken(tokens: readonly number[], token: number): number | null;
  shouldStop(tokens: readonly number[]): boolean;
  /** Returns a guess at the tokens that follow `tokens`. It affects only the speed. */
  proposeTokens(tokens: readonly number[]): readonly number[];
}

function getScore({ logProbability, externalScore }: Hypothesis): number {
  return logProbability + externalScore;
}

/** Returns the extensions of `parent` that can be within the margin of its best one. */
function extendHypothesis(
  parent: Hypothesis,
  predictedCandidates: Candidate[],
  options: SearchOptions,
): Hypothesis[] {
  const candidates = options
    .adjustCandidates(predictedCandidates, parent.tokens)
    .toSorted((first, second) => second.logit - first.logit);
  const logSum = Math.log(calculateSum(candidates.map(({ logit }) => Math.exp(logit))));
  const appendCandidate = ({ token, logit }: Candidate, externalScore: number): Hypothesis => ({
    initialTokens: parent.initialTokens,
    tokens: [...parent.tokens, token],
    probabilities: [...parent.probabilities, Math.exp(logit - logSum)],
    logProbability: parent.logProbability + logit - logSum,
    externalScore,
  });

  const [topCandidate, ...otherCandidates] = candidates;
  const topScore = options.scoreToken(parent.tokens, topCandidate.token);
  if (topScore === null) return [appendCandidate(topCandidate, parent.externalScore)];

  const extensions = [appendCandidate(topCandidate, topScore)];
  for (const candidate of otherCandidates) {
    // A longer text scores no better than its prefix, so most candidates need no scoring.
    const maxScore = getScore(parent) + candidate.logit - logSum;
    if (maxScore < Math.max(...extensions.map(getScore)) - BEAM_MARGIN) break;
    const externalScore = options.scoreToken(parent.tokens, candidate.token);
    if (externalScore !== null) extensions.push(appendCandidate(candidate, externalScore));
  }
  return extensions;
}

/** Hypotheses that end in the same token have converged, so only the best of them is kept. */
function selectBeam(hypotheses: readonly Hypothesis[]): Hypothesis[] {
  const sorted = hypotheses.toSorted((first, second) => getScore(second) - getScore(first));
  const lastTokens = sorted.map(({ tokens }) => tokens.at(-1));
  return sorted
    .filter((_, index) => lastTokens.indexOf(lastTokens[index]) === index)
    .filter((hypothesis) => getScore(hypothesis) >= getScore(sorted[0]) - BEAM_MARGIN)
    .slice(0, BEAM_WIDTH);
}

/** Beam search. It returns the best hypothesis without its end token. */
export async function searchTokens(
  predictor: TokenPredictor,
  options: SearchOptions,
): Promise<Pick<Hypothesis, 'tokens' | 'probabilities'>> {
  const countFreeTokens = ({ initialTokens, tokens }: Hypothesis): number =>
    options.maxTokenCount - initialTokens.length - tokens.length;
  const isFinished = (hypothesis: Hypothesis): boolean =>
    hypothesis.tokens.at(-1) === options.endToken ||
    countFreeTokens(hypothesis) === 0 ||
    options.shouldStop(hypothesis.tokens);

  let beam: Hypothesis[] = options.starts.map((start) => ({
    ...start,
    tokens: [],
    probabilities: [],
    externalScore: 0,
  }));
  while (!isFinished(beam[0])) {
    const finished = beam.slice(1).filter(isFinished);
    const parents = beam.filter((hypothesis) => !finished.includes(hypothesis));
    const predictions = await predictor.predictTokens(
      parents.map((parent, rank) => ({
        tokens: [...parent.initialTokens, ...parent.tokens],
        proposal: options
          .proposeTokens(parent.tokens)
          .slice(0, Math.min(PROPOSAL_LENGTH_BY_RANK[rank], countFreeTokens(parent))),
      })),
    );
    beam = selectBeam([
      ...finished,
      ...parents.flatMap((parent, index) => extendHypothesis(parent, predictions[index], options)),
    ]);
  }

  const [{ tokens, probabilities }] = beam;
  return { tokens: tokens.filter((token) => token !== options.endToken), probabilities };
}
