const WORD_START_MARK = '▁';

/** Stands for speech of unknown spelling, such as a number. It matches any run of tokens. */
export const WILDCARD_TOKEN = -1;

/** The Conformer's SentencePiece vocabulary: lower-case letters and the apostrophe. */
export class CtcVocabulary {
  readonly blankToken: number;
  private readonly pieces: string[];
  private readonly tokenByPiece: Map<string, number>;

  /** Each line of `tokenFileText` is a piece and its id, in id order. The last is the blank. */
  constructor(tokenFileText: string) {
    this.pieces = tokenFileText
      .trimEnd()
      .split('\n')
      .map((line) => line.split(' ')[0]);
    this.tokenByPiece = new Map(this.pieces.map((piece, token) => [piece, token]));
    this.blankToken = this.pieces.length - 1;
  }

  startsWord(token: number): boolean {
    return this.pieces[token].startsWith(WORD_START_MARK);
  }

  decodeTokens(tokens: readonly number[]): string {
    return tokens.map((token) => this.pieces[token].replace(WORD_START_MARK, '')).join('');
  }

  /**
   * Returns the tokens of a word, or the wildcard if it cannot be spelled. Ids are in order of
   * frequency, so by Zipf's law the lowest sum of their logarithms is the likeliest segmentation.
   */
  encodeWord(text: string): number[] {
    const parts = text
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+(?:'\p{L}+)*/gu);
    if (!parts) return [WILDCARD_TOKEN];

    const spelling = parts.map((part) => WORD_START_MARK + part).join('');
    const bestByLength = new Map([[0, { tokens: [] as number[], cost: 0 }]]);
    for (let endIndex = 1; endIndex <= spelling.length; endIndex++) {
      for (const [startIndex, prefix] of [...bestByLength]) {
        const token = this.tokenByPiece.get(spelling.slice(startIndex, endIndex));
        if (token === undefined) continue;
        const cost = prefix.cost + Math.log((token + 1) * Math.log(this.pieces.length));
        if (cost < (bestByLength.get(endIndex)?.cost ?? Infinity)) {
          bestByLength.set(endIndex, { tokens: [...prefix.tokens, token], cost });
        }
      }
    }
    return bestByLength.get(spelling.length)?.tokens ?? [WILDCARD_TOKEN];
  }
}
