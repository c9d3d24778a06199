import type { XmlElement } from '@rgrove/parse-xml';
import { InvalidInputError } from '../../../../core/errors.ts';
import { convertFrameToSeconds } from '../../../../core/frames.ts';
import type { FrameRate } from '../../../../core/model.ts';
import { toFrameRate } from '../frame-rate.ts';
import { quoteExcerpt } from '../input-file.ts';
import { findChild, findText } from '../xml/query-xml.ts';

const NTSC_RATE_FACTOR = 1000 / 1001;

export function readBoolean(parent: XmlElement | undefined, name: string): boolean {
  return /^(?:true|1)$/i.test(findText(parent, name) ?? '');
}

export function readNumber(parent: XmlElement | undefined, name: string): number | undefined {
  const text = findText(parent, name);
  if (text === undefined) return undefined;
  if (!Number.isFinite(Number(text))) {
    throw new InvalidInputError(
      `This file has a number that can't be read: ${quoteExcerpt(text)} in <${name}>.`,
    );
  }
  return Number(text);
}

/** Reads a frame count as seconds. Returns undefined for -1, which xmeml writes for "not set". */
export function readSeconds(
  parent: XmlElement | undefined,
  name: string,
  frameRate: FrameRate,
): number | undefined {
  const frame = readNumber(parent, name);
  return frame === undefined || frame === -1 ? undefined : convertFrameToSeconds(frame, frameRate);
}

export function readFrameRate(parent: XmlElement | undefined): FrameRate | undefined {
  const rate = findChild(parent, 'rate');
  const nominalRate = readNumber(rate, 'timebase');
  if (!nominalRate) return undefined;
  const isNtsc = readBoolean(rate, 'ntsc');
  return toFrameRate(isNtsc ? Math.round(nominalRate) * NTSC_RATE_FACTOR : nominalRate);
}
