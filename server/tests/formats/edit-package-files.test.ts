import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readEditPackage } from '../../src/formats/edit-package/read-edit-package.ts';
import { createFcpxml } from './support/packages.ts';

const VALID_XML = createFcpxml('<asset-clip ref="camera" name="Café"/>');
const VALID_BYTES = Buffer.from(VALID_XML);

/** Each compound clip holds `referenceCount` references to the next. */
function createCompoundChain(levelCount: number, referenceCount: number, lastId: string) {
  const compounds = Array.from({ length: levelCount }, (_, level) => {
    const nextId = level === levelCount - 1 ? lastId : `level${level + 1}`;
    const references = `<ref-clip ref="${nextId}" duration="1s"/>`.repeat(referenceCount);
    return `<media id="level${level}"><sequence><spine>${references}</spine></sequence></media>`;
  });
  return createFcpxml('<ref-clip ref="level0" duration="1s"/>', compounds.join(''));
}

function createNestedElements(depth: number) {
  return createFcpxml('<clip>'.repeat(depth) + '</clip>'.repeat(depth));
}

describe('readEditPackage', () => {
  it.each([
    ['a byte order mark', Buffer.from(`\uFEFF${VALID_XML}`)],
    ['UTF-16', Buffer.from(`\uFEFF${VALID_XML}`, 'utf16le')],
    ['a blank first line', Buffer.from(`\r\n${VALID_XML}`)],
    [
      'a bundle zipped by macOS',
      zipSync({
        'Edit.fcpxmld/Info.fcpxml': VALID_BYTES,
        '__MACOSX/Edit.fcpxmld/._Info.fcpxml': new Uint8Array(4),
      }),
    ],
  ])('accepts %s', (_, bytes) => {
    expect(readEditPackage(bytes).clips[0].sourceClipRef.clipName).toBe('Café');
  });

  it.each([
    ['an empty file', '', 'is empty'],
    ['truncated XML', VALID_XML.slice(0, 300), 'cut off before the end'],
    ['malformed XML', '<fcpxml>\n<event name="R&D"/></fcpxml>', 'damaged at line 2'],
    ['another kind of XML', '<svg><g/></svg>', "isn't an edit package"],
    ['a package with no sound', createFcpxml('<gap duration="1s"/>'), 'no clips with sound'],
    [
      'entity declarations',
      '<!DOCTYPE fcpxml [<!ENTITY a "b">]><fcpxml>&a;</fcpxml>',
      'declares XML entities',
    ],
    ['a circular reference', createCompoundChain(2, 1, 'level0'), 'circular reference'],
    ['exponential references', createCompoundChain(25, 4, 'camera'), 'too many cuts'],
    [
      '1,000 references to a 1 MB asset',
      createFcpxml(
        '<asset-clip ref="big"/>'.repeat(1000),
        `<asset id="big" uid="${'0'.repeat(1e6)}"/>`,
      ),
      'too many cuts',
    ],
    ['a chain of 5,000 references', createCompoundChain(5000, 1, 'camera'), '100 levels deep'],
    ['101 levels of elements', createNestedElements(100), '100 levels deep'],
    ['100,000 levels of elements', createNestedElements(100_000), '100 levels deep'],
    ['an undeclared asset', createFcpxml('<asset-clip ref="r9" name="Lost"/>'), '"Lost" refers to'],
    ['a malformed time', createFcpxml('<asset-clip ref="camera" start="1/0s"/>'), 'start="1/0s"'],
    [
      'an out-of-range start',
      VALID_XML.replace('start="0s"', 'start="999999999s"'),
      'start timecode',
    ],
    ['a file over 50 MB', new Uint8Array(50_000_001), 'This edit package is larger than 50 MB'],
    [
      'a ZIP that unpacks to over 50 MB',
      zipSync({ 'Info.fcpxml': new Uint8Array(50_000_001) }, { level: 1 }),
      'inside this ZIP file is larger than 50 MB',
    ],
    [
      'a truncated ZIP',
      zipSync({ 'Info.fcpxml': VALID_BYTES }).slice(0, 90),
      'ZIP file is damaged',
    ],
    ['a ZIP without XML', zipSync({ 'notes.txt': VALID_BYTES }), 'holds no FCPXML'],
    [
      'a ZIP of two packages',
      zipSync({ 'a.fcpxml': VALID_BYTES, 'b.fcpxml': VALID_BYTES }),
      'several XML files',
    ],
  ])('rejects %s and names the cause', (_, content, expectedMessage) => {
    expect(() => readEditPackage(Buffer.from(content))).toThrow(
      expect.objectContaining({
        name: 'InvalidInputError',
        message: expect.stringContaining(expectedMessage),
      }),
    );
  });
});
