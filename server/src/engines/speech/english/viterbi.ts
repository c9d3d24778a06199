import { findMaximumIndex } from '../vectors.ts';
import type { StepRange } from './conformer.ts';
import { WILDCARD_TOKEN } from './ctc-vocabulary.ts';

/** Per step. It keeps a wildcard from absorbing steps that its neighbours or a blank explain. */
const WILDCARD_PENALTY = 0.5;

interface CtcAlignment {
  logProbability: number;
  /** One for each token. */
  tokenRanges: StepRange[];
}

function traceTokenRanges(advancesByStep: readonly Uint8Array[], finalState: number): StepRange[] {
  const tokenRanges: StepRange[] = [];
  let state = finalState;
  for (let step = advancesByStep.length - 1; step >= 0; step--) {
    if (state % 2 === 1) {
      const tokenIndex = (state - 1) / 2;
      tokenRanges[tokenIndex] = {
        firstStep: step,
        lastStep: tokenRanges[tokenIndex]?.lastStep ?? step,
      };
    }
    state -= advancesByStep[step][state];
  }
  return tokenRanges;
}

/** Viterbi forced alignment for CTC. Returns null if `emissions` has too few steps for `tokens`. */
export function alignTokens(
  emissions: readonly Float32Array[],
  tokens: readonly number[],
  blankToken: number,
): CtcAlignment | null {
  // Odd states are the tokens, and even states the optional blanks around them.
  const states = [blankToken, ...tokens.flatMap((token) => [token, blankToken])];
  const hasWildcard = tokens.includes(WILDCARD_TOKEN);
  let scores = new Float64Array(states.length).fill(-Infinity, 1);

  const advancesByStep = emissions.map((row) => {
    const wildcardScore = hasWildcard ? row[findMaximumIndex(row)] - WILDCARD_PENALTY : 0;
    const advances = new Uint8Array(states.length);
    const nextScores = new Float64Array(states.length);
    states.forEach((token, state) => {
      const canSkipBlank = state >= 2 && token !== states[state - 2];
      let advance = state >= 1 && scores[state - 1] > scores[state] ? 1 : 0;
      if (canSkipBlank && scores[state - 2] > scores[state - advance]) advance = 2;
      advances[state] = advance;
      nextScores[state] =
        scores[state - advance] + (token === WILDCARD_TOKEN ? wildcardScore : row[token]);
    });
    scores = nextScores;
    return advances;
  });

  const lastState = states.length - 1;
  const finalState =
    lastState > 0 && scores[lastState - 1] > scores[lastState] ? lastState - 1 : lastState;
  if (scores[finalState] === -Infinity) return null;
  return {
    logProbability: scores[finalState],
    tokenRanges: traceTokenRanges(advancesByStep, finalState),
  };
}
