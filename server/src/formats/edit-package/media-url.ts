import { unescape } from 'node:querystring';
import { toSingleLine } from '../text.ts';

/** Returns the name in form NFC, because macOS stores accents decomposed. */
export function getFileName(mediaUrl: string): string {
  // Unlike decodeURIComponent, unescape accepts the bare "%" that some editors leave in a URL.
  const pathSegments = unescape(mediaUrl).split(/[/\\]/);
  return toSingleLine(pathSegments.findLast((segment) => segment !== '') ?? '').normalize('NFC');
}
