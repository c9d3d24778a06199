import { findMaximumIndex } from '../vectors.ts';
import { WILDCARD, WORD_START_MARK, type CtcVocabulary } from './ctc-vocabulary.ts';

/** Per step. It keeps a wildcard from absorbing steps that its neighbours or a blank explain. */
const WILDCARD_SCORE = -0.5;
const BLANK_HEAD_LENGTH = -1;

/** The first and last steps at which a word's tokens are emitted. */
export interface StepRange {
  firstStep: number;
  lastStep: number;
}

/** The best paths that emit one spelling. */
interface Paths {
  /** Element N is the score of the best path through the first N steps. */
  totals: Float32Array;
  /** For each step, the length of the spelling that precedes the piece which that path emits. */
  headLengths: Int16Array;
}

/** One way to complete a spelling: the piece that follows `head`, with its score at each step. */
interface Transition {
  head: string;
  scores: Float32Array;
}

export interface AlignedPiece {
  piece: string;
  /** The index of the piece's last character in the spelling. */
  lastIndex: number;
  step: number;
}

/** Returns each division of `spelling` within its last word, since no piece spans two words. */
function listDivisions(spelling: string): { head: string; tail: string }[] {
  const lastWord = spelling.slice(spelling.lastIndexOf(WORD_START_MARK));
  return Array.from(lastWord, (_, index) => ({
    head: spelling.slice(0, -1 - index),
    tail: spelling.slice(-1 - index),
  }));
}

/**
 * Viterbi alignment of any result of `spellText` with the Conformer's output, over all divisions of
 * that spelling into pieces. A score is a log-probability relative to that of the Conformer's own
 * best path, so it is at most 0. Spellings with a common prefix share its paths.
 */
export class SpellingLattice {
  private readonly maxima: Float32Array;
  private readonly blankScores: Float32Array;
  private readonly pathsBySpelling = new Map<string, Paths>();
  private readonly scoresByPrefix = new Map<string, Float32Array>();

  constructor(
    private readonly emissions: readonly Float32Array[],
    private readonly vocabulary: CtcVocabulary,
    fillers: readonly StepRange[],
  ) {
    const bestTokens = emissions.map(findMaximumIndex);
    this.maxima = Float32Array.from(bestTokens, (token, step) => emissions[step][token]);
    // A step that repeats a token, or belongs to a filler, needs no text.
    this.blankScores = this.scoreTokens([vocabulary.blankToken]).map((score, step) =>
      bestTokens[step] === bestTokens[step - 1] ? 0 : score,
    );
    for (const { firstStep, lastStep } of fillers) {
      this.blankScores.fill(0, firstStep, lastStep + 1);
    }
  }

  /** Returns the score of `spelling` as all of the speech. */
  scoreComplete(spelling: string): number {
    return this.getPaths(spelling).totals[this.maxima.length];
  }

  /** Returns the score of `spelling` as the start of the speech. It may end within a piece. */
  scorePrefix(spelling: string): number {
    let bestTotal = -Infinity;
    for (const { head, tail } of listDivisions(spelling)) {
      const { totals } = this.getPaths(head);
      const scores = this.getPrefixScores(tail);
      for (let step = 0; step < scores.length; step++) {
        bestTotal = Math.max(bestTotal, totals[step] + scores[step]);
      }
    }
    return bestTotal;
  }

  /** Returns the pieces of the best complete path, or null if there are too few steps for one. */
  alignPieces(spelling: string): AlignedPiece[] | null {
    if (this.scoreComplete(spelling) === -Infinity) return null;

    const pieces: AlignedPiece[] = [];
    let head = spelling;
    for (let step = this.maxima.length - 1; step >= 0; step--) {
      const headLength = this.getPaths(head).headLengths[step];
      if (headLength === BLANK_HEAD_LENGTH) continue;
      pieces.push({ piece: head.slice(headLength), lastIndex: head.length - 1, step });
      head = head.slice(0, headLength);
    }
    return pieces.reverse();
  }

  /** Returns the score of the best of `tokens` at each step. */
  private scoreTokens(tokens: readonly number[]): Float32Array {
    const scores = new Float32Array(this.maxima.length);
    for (let step = 0; step < scores.length; step++) {
      let best = -Infinity;
      for (const token of tokens) best = Math.max(best, this.emissions[step][token]);
      scores[step] = best - this.maxima[step];
    }
    return scores;
  }

  private getPrefixScores(prefix: string): Float32Array {
    const scores =
      this.scoresByPrefix.get(prefix) ??
      this.scoreTokens(this.vocabulary.listTokensWithPrefix(prefix));
    this.scoresByPrefix.set(prefix, scores);
    return scores;
  }

  private listTransitions(spelling: string): Transition[] {
    if (spelling.endsWith(WILDCARD)) {
      const scores = new Float32Array(this.maxima.length).fill(WILDCARD_SCORE);
      return [spelling.slice(0, -WILDCARD.length), spelling].map((head) => ({ head, scores }));
    }
    return listDivisions(spelling).flatMap(({ head, tail }) => {
      const token = this.vocabulary.findToken(tail);
      return token === undefined ? [] : [{ head, scores: this.scoreTokens([token]) }];
    });
  }

  private getPaths(spelling: string): Paths {
    return this.pathsBySpelling.get(spelling) ?? this.computePaths(spelling);
  }

  private computePaths(spelling: string): Paths {
    const totals = new Float32Array(this.maxima.length + 1).fill(spelling ? -Infinity : 0);
    const headLengths = new Int16Array(this.maxima.length).fill(BLANK_HEAD_LENGTH);
    // The paths are stored before they are filled, because a wildcard can follow itself.
    this.pathsBySpelling.set(spelling, { totals, headLengths });

    const transitions = this.listTransitions(spelling);
    const headTotals = transitions.map(({ head }) => this.getPaths(head).totals);
    for (let step = 0; step < headLengths.length; step++) {
      totals[step + 1] = totals[step] + this.blankScores[step];
      for (let index = 0; index < transitions.length; index++) {
        const total = headTotals[index][step] + transitions[index].scores[step];
        if (total <= totals[step + 1]) continue;
        totals[step + 1] = total;
        headLengths[step] = transitions[index].head.length;
      }
    }
    return { totals, headLengths };
  }
}
