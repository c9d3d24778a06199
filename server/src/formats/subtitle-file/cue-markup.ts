import { decodeHTML } from 'entities';
import { WORD_JOINER } from '../text.ts';

const LINE_BREAK_TAG = /<br ?\/?>/gi;
/** SRT has no escapes, so anything else in angle brackets is text. */
const SRT_TAG = /<\/?(?:[bius]|em|strong|(?:font|span|[cv])(?:[ .][^<>]*)?)>|\{\/?[biu]\}/gi;
const ASS_OVERRIDE = /\{\\[^{}]*\}/g;
const WEBVTT_RUBY_TEXT = /<rt>[^<]*/g;
const WEBVTT_TAG = /<\/?\w[^<>]*>/g;

export function removeSrtMarkup(text: string): string {
  return text
    .replace(LINE_BREAK_TAG, '\n')
    .replace(SRT_TAG, '')
    .replace(ASS_OVERRIDE, '')
    .replaceAll(WORD_JOINER, '');
}

export function removeWebVttMarkup(text: string): string {
  return decodeHTML(
    text.replace(LINE_BREAK_TAG, '\n').replace(WEBVTT_RUBY_TEXT, '').replace(WEBVTT_TAG, ''),
  );
}
