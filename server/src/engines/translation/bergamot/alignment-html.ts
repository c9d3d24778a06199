/** Bergamot exposes its word alignment only by moving HTML elements to the translated words. */
import { usesWordSpaces } from '../../../../../core/languages.ts';
import { splitText } from '../../../../../core/text-splitting.ts';
import type { TranslatedText } from '../translator.ts';

/** A run of text, with the `id` of the span that it opens, if any. */
const TEXT_RUN_PATTERN = /(?:^|<\/span>|<span id="(\d+)">)([^<]+)/g;

/** Unescaped text aborts the WebAssembly runtime. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function unescapeHtml(html: string): string {
  return html.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');
}

/** Wraps each word in a span whose `id` is the offset of the word's centre in `sentence`. */
export function encodeSentence(sentence: string, language: string): string {
  let html = '';
  let endOffset = 0;
  for (const word of splitText(sentence, language)) {
    const startOffset = sentence.indexOf(word, endOffset);
    const separator = startOffset > endOffset ? ' ' : '';
    const centerOffset = startOffset + Math.floor(word.length / 2);
    html += `${separator}<span id="${centerOffset}">${escapeHtml(word)}</span>`;
    endOffset = startOffset + word.length;
  }
  return html;
}

/** Reads the translation of the HTML that `encodeSentence` made from `sentence`. */
export function decodeTranslation(
  html: string,
  sentence: string,
  targetLanguage: string,
): TranslatedText {
  let text = '';
  const links: { sourceOffset: number; targetOffset: number }[] = [];
  for (const [, spanId, content] of html.matchAll(TEXT_RUN_PATTERN)) {
    if (spanId) links.push({ sourceOffset: Number(spanId), targetOffset: text.length });
    text += unescapeHtml(content);
  }
  const alignment = links.map(({ sourceOffset, targetOffset }) => ({
    sourcePosition: sourceOffset / sentence.length,
    targetPosition: targetOffset / text.length,
  }));
  // Bergamot changes span only at a space, so an unspaced sentence arrives in a single span.
  return { text, alignment: usesWordSpaces(targetLanguage) ? alignment : [] };
}
