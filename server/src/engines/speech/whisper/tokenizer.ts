/** GPT-2's pre-tokenisation: tokens never span these pieces. */
const PIECE_PATTERN = /'(?:s|t|re|ve|m|ll|d)| ?\p{L}+| ?\p{N}+| ?[^\s\p{L}\p{N}]+|\s+/gu;

/** Whisper's byte-level byte-pair encoding. Bytes are held as latin1 strings, to be map keys. */
export class WhisperTokenizer {
  private readonly bytesByToken: string[];
  private readonly tokenByBytes: Map<string, number>;

  /** Each line of `tokenFileText` is a token's bytes in base64 and its id, in id order. */
  constructor(tokenFileText: string) {
    this.bytesByToken = tokenFileText
      .trimEnd()
      .split('\n')
      .map((line) => Buffer.from(line.split(' ')[0], 'base64').toString('latin1'));
    this.tokenByBytes = new Map(this.bytesByToken.map((bytes, token) => [bytes, token]));
  }

  /** A token can hold part of a UTF-8 character, so join the bytes before decoding them. */
  getBytes(token: number): Buffer {
    return Buffer.from(this.bytesByToken[token], 'latin1');
  }

  encodeText(text: string): number[] {
    return (text.match(PIECE_PATTERN) ?? []).flatMap((piece) => this.encodePiece(piece));
  }

  decodeTokens(tokens: readonly number[]): string {
    return Buffer.from(
      tokens.map((token) => this.bytesByToken[token]).join(''),
      'latin1',
    ).toString();
  }

  /** Repeatedly merges the adjacent pair that forms the token with the lowest id. */
  private encodePiece(piece: string): number[] {
    const findToken = (bytes: string): number => this.tokenByBytes.get(bytes) ?? Infinity;
    const parts = [...Buffer.from(piece).toString('latin1')];
    while (parts.length > 1) {
      const mergedTokens = parts.slice(1).map((part, index) => findToken(parts[index] + part));
      const lowestToken = Math.min(...mergedTokens);
      if (lowestToken === Infinity) break;
      parts.splice(mergedTokens.indexOf(lowestToken), 2, this.bytesByToken[lowestToken]);
    }
    return parts.map(findToken);
  }
}
