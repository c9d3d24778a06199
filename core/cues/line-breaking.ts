import { LINES_PER_CUE_RANGE } from '../limits.ts';
import type { SubtitleStyle } from '../model.ts';
import { BREAK_COSTS, listBreakCosts } from './break-costs.ts';
import { getTextWidth } from './text-width.ts';
import { joinTokens, tokenizeText, type Token } from './tokens.ts';

/** The cost of a line whose width differs from the cue's mean by a whole line; quadratic. */
const IMBALANCE_COST = 90;
/** Breaks ties in favour of a shorter upper line, which covers less of the picture. */
const TOP_HEAVY_COST = 0.5;
/** An orphan is a clause's start or end that a break cuts off, up to this share of a line. */
const MAX_ORPHAN_RATIO = 0.4;
/** The cost of the narrowest orphan; it falls linearly with the width. */
const ORPHAN_COST = 24;

/** Token positions as if all tokens were on one line. Each array is indexed by token. */
export interface TokenMetrics {
  startColumns: number[];
  endColumns: number[];
  /** The cost of a break after each token. */
  breakCosts: number[];
  maxLineWidth: number;
}

interface Layout {
  cost: number;
  /** The exclusive end index of each line. */
  lineEnds: number[];
}

const IMPOSSIBLE_LAYOUT: Layout = { cost: Infinity, lineEnds: [] };

/** Returns the width of tokens `[start, end)` on one line. */
export function getRunWidth(metrics: TokenMetrics, start: number, end: number): number {
  return metrics.endColumns[end - 1] - metrics.startColumns[start];
}

/** Returns `metrics.breakCosts`, raised for the breaks that leave an orphan. */
function addOrphanCosts(metrics: TokenMetrics): number[] {
  const costs = [...metrics.breakCosts];
  const maxOrphanWidth = MAX_ORPHAN_RATIO * metrics.maxLineWidth;
  let clauseStart = 0;
  for (let clauseEnd = 1; clauseEnd <= costs.length; clauseEnd++) {
    if (costs[clauseEnd - 1] > BREAK_COSTS.afterClause) continue;
    for (let index = clauseStart + 1; index < clauseEnd; index++) {
      const width = Math.min(
        getRunWidth(metrics, clauseStart, index),
        getRunWidth(metrics, index, clauseEnd),
      );
      costs[index - 1] += ORPHAN_COST * Math.max(0, 1 - width / maxOrphanWidth);
    }
    clauseStart = clauseEnd;
  }
  return costs;
}

export function measureTokens(
  tokens: readonly Token[],
  language: string,
  style: SubtitleStyle,
): TokenMetrics {
  const startColumns: number[] = [];
  const endColumns: number[] = [];
  let column = 0;
  for (const { text, separator } of tokens) {
    startColumns.push(column + separator.length);
    column += separator.length + getTextWidth(text);
    endColumns.push(column);
  }
  const breakCosts = listBreakCosts(tokens, language);
  const metrics = { startColumns, endColumns, breakCosts, maxLineWidth: style.maxCharsPerLine };
  return { ...metrics, breakCosts: addOrphanCosts(metrics) };
}

function isInsideWord(metrics: TokenMetrics, index: number): boolean {
  return metrics.breakCosts[index - 1] >= BREAK_COSTS.insideWord;
}

/** Returns the end of the longest line of tokens `[start, end)`. It divides only an overlong word. */
function findFullLineEnd(metrics: TokenMetrics, start: number, end: number): number {
  let widestEnd = start + 1;
  while (widestEnd < end && getRunWidth(metrics, start, widestEnd + 1) <= metrics.maxLineWidth) {
    widestEnd++;
  }
  if (widestEnd === end) return end;
  let wordStart = widestEnd;
  while (wordStart > start && isInsideWord(metrics, wordStart)) wordStart--;
  let wordEnd = widestEnd + 1;
  while (wordEnd < end && isInsideWord(metrics, wordEnd)) wordEnd++;
  return getRunWidth(metrics, wordStart, wordEnd) <= metrics.maxLineWidth ? wordStart : widestEnd;
}

/** Returns the fewest lines that hold tokens `[start, end)`. */
export function countLines(metrics: TokenMetrics, start: number, end: number): number {
  let lineCount = 0;
  for (let index = start; index < end; index = findFullLineEnd(metrics, index, end)) lineCount++;
  return lineCount;
}

/** Returns the cheapest layout of tokens `[start, end)` on `lineCount` lines, by exhaustive search. */
export function findBestLayout(
  metrics: TokenMetrics,
  start: number,
  end: number,
  lineCount: number,
): Layout {
  const meanWidth = getRunWidth(metrics, start, end) / lineCount;
  if (lineCount === 1) {
    return meanWidth <= metrics.maxLineWidth ? { cost: 0, lineEnds: [end] } : IMPOSSIBLE_LAYOUT;
  }
  let best = IMPOSSIBLE_LAYOUT;
  const maxLineEnd = Math.min(findFullLineEnd(metrics, start, end), end - 1);
  for (let lineEnd = maxLineEnd; lineEnd > start; lineEnd--) {
    const remainder = findBestLayout(metrics, lineEnd, end, lineCount - 1);
    if (remainder === IMPOSSIBLE_LAYOUT) break;
    const imbalance = (getRunWidth(metrics, start, lineEnd) - meanWidth) / metrics.maxLineWidth;
    const shapeCost = IMBALANCE_COST * imbalance ** 2 + (imbalance > 0 ? TOP_HEAVY_COST : 0);
    const cost = metrics.breakCosts[lineEnd - 1] + shapeCost + remainder.cost;
    if (cost < best.cost) best = { cost, lineEnds: [lineEnd, ...remainder.lineEnds] };
  }
  return best;
}

/** Returns `tokens` as text on the fewest lines that respect `style.maxCharsPerLine`. */
export function layOutTokens(
  tokens: readonly Token[],
  language: string,
  style: SubtitleStyle,
): string {
  if (tokens.length === 0) return '';
  const metrics = measureTokens(tokens, language, style);
  const lineEnds: number[] = [];
  let start = 0;
  let lineCount = countLines(metrics, 0, tokens.length);
  // The search is exponential in the line count, so lines beyond any allowed style are filled.
  for (; lineCount > LINES_PER_CUE_RANGE.max; lineCount--) {
    start = findFullLineEnd(metrics, start, tokens.length);
    lineEnds.push(start);
  }
  lineEnds.push(...findBestLayout(metrics, start, tokens.length, lineCount).lineEnds);
  return lineEnds
    .map((lineEnd, index) => joinTokens(tokens.slice(lineEnds[index - 1] ?? 0, lineEnd)))
    .join('\n');
}

/**
 * Replaces the line breaks of `text`. No line exceeds `style.maxCharsPerLine`, so text that is too
 * long for one cue comes back with more than `style.maxLines` lines.
 */
export function breakLines(text: string, language: string, style: SubtitleStyle): string {
  return layOutTokens(tokenizeText(text, language), language, style);
}
