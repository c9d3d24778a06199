export const WORD_START_MARK = '▁';
/** Spells a word whose pronunciation is unknown, such as a number. It matches any run of tokens. */
export const WILDCARD = `${WORD_START_MARK}*`;

/** Numbers, symbols, acronyms, titles and other alphabets, which the Conformer would spell out. */
const WRITTEN_FORM_PATTERN =
  /[\p{N}\p{Sc}&]|\p{Lu}\.?\p{Lu}|\b(?:Mr|Mrs|Ms|Dr|St)\b|(?![a-zA-Z])\p{L}/u;

function spellWord(text: string): string {
  if (WRITTEN_FORM_PATTERN.test(text)) return WILDCARD;
  const parts = text.toLowerCase().match(/[a-z]+(?:'[a-z]+)*/g) ?? [];
  return parts.map((part) => WORD_START_MARK + part).join('');
}

/** Returns `text` in the Conformer's alphabet: "Pay $5, Zoë." becomes "▁pay▁*▁zoe". */
export function spellText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').split(/[\s-]/).map(spellWord).join('');
}

/** The Conformer's SentencePiece vocabulary: lower-case letters and the apostrophe. */
export class CtcVocabulary {
  readonly blankToken: number;
  private readonly pieces: string[];
  private readonly tokenByPiece: Map<string, number>;
  private readonly tokensByPrefix = new Map<string, number[]>();

  /** Each line of `tokenFileText` is a piece and its id, in id order. The last is the blank. */
  constructor(tokenFileText: string) {
    this.pieces = tokenFileText
      .trimEnd()
      .split('\n')
      .map((line) => line.split(' ')[0]);
    this.tokenByPiece = new Map(this.pieces.map((piece, token) => [piece, token]));
    this.blankToken = this.pieces.length - 1;
    for (const [token, piece] of this.pieces.entries()) {
      for (let length = 1; length <= piece.length; length++) {
        const prefix = piece.slice(0, length);
        this.tokensByPrefix.set(prefix, [...this.listTokensWithPrefix(prefix), token]);
      }
    }
  }

  findToken(piece: string): number | undefined {
    return this.tokenByPiece.get(piece);
  }

  listTokensWithPrefix(prefix: string): readonly number[] {
    return this.tokensByPrefix.get(prefix) ?? [];
  }

  startsWord(token: number): boolean {
    return this.pieces[token].startsWith(WORD_START_MARK);
  }

  decodeTokens(tokens: readonly number[]): string {
    return tokens.map((token) => this.pieces[token].replace(WORD_START_MARK, '')).join('');
  }
}
