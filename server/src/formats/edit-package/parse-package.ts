import { parseXml, XmlError, type XmlElement } from '@rgrove/parse-xml';
import { unzipSync, type UnzipFileInfo, type Unzipped } from 'fflate';
import { InvalidInputError } from '../../../../core/errors.ts';
import { MAX_EDIT_PACKAGE_SIZE_BYTES } from '../../../../core/limits.ts';
import { assertFileSize, decodeText } from '../input-file.ts';
import { getChildElements } from '../xml/query-xml.ts';
import { assertNestingDepth, createNestingError } from './nesting.ts';

const ZIP_SIGNATURE = Buffer.from('PK');
const ROOT_START_TAG = /<(fcpxml|xmeml)\b/;
const WRONG_KIND_MESSAGE =
  "This file isn't an edit package. Export XML from Final Cut Pro, Premiere Pro or DaVinci Resolve.";

/** Excludes the "._" metadata files that macOS adds to an archive. */
function isPackageEntry(entryPath: string): boolean {
  return /\.(fcpxml|xml)$/i.test(entryPath) && !/(^|\/)\._/.test(entryPath);
}

function unzipEntries(bytes: Uint8Array, filter: (entry: UnzipFileInfo) => boolean): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    if (error instanceof InvalidInputError) throw error;
    throw new InvalidInputError(
      'This ZIP file is damaged, incomplete or protected by a password.',
      { cause: error },
    );
  }
}

/** fflate allocates only an entry's declared size, so checking that size bounds the memory. */
function unzipPackage(bytes: Uint8Array): Uint8Array {
  let packageCount = 0;
  const entries = unzipEntries(bytes, ({ name, originalSize }) => {
    if (!isPackageEntry(name)) return false;
    packageCount += 1;
    if (packageCount > 1) {
      throw new InvalidInputError('This ZIP file holds several XML files. Import one at a time.');
    }
    assertFileSize(originalSize, MAX_EDIT_PACKAGE_SIZE_BYTES, 'The XML inside this ZIP file');
    return true;
  });
  if (packageCount === 0) throw new InvalidInputError('This ZIP file holds no FCPXML or XML file.');
  return Object.values(entries)[0];
}

function parseRootElement(xml: string): XmlElement | null {
  try {
    return parseXml(xml.trimStart(), { includeOffsets: true }).root;
  } catch (error) {
    // The parser is recursive, so extreme nesting overflows the call stack.
    if (error instanceof RangeError) throw createNestingError();
    if (!(error instanceof XmlError)) throw error;
    throw new InvalidInputError(
      `The XML in this file is damaged at line ${error.line}. Export it again.`,
      { cause: error },
    );
  }
}

function assertElementDepth(element: XmlElement, depth: number): void {
  assertNestingDepth(depth);
  for (const child of getChildElements(element)) assertElementDepth(child, depth + 1);
}

/** Returns the `fcpxml` or `xmeml` element of an XML file or a zipped bundle. */
export function parsePackage(bytes: Uint8Array): XmlElement {
  assertFileSize(bytes.length, MAX_EDIT_PACKAGE_SIZE_BYTES, 'This edit package');
  const isZip = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
  const xml = decodeText(isZip ? unzipPackage(bytes) : bytes);

  const rootMatch = ROOT_START_TAG.exec(xml);
  if (!rootMatch) throw new InvalidInputError(WRONG_KIND_MESSAGE);
  if (xml.slice(0, rootMatch.index).includes('<!ENTITY')) {
    throw new InvalidInputError(
      "This file declares XML entities, which aren't allowed. Export it again from your editor.",
    );
  }

  const rootName = rootMatch[1];
  if (!xml.includes(`</${rootName}`)) {
    throw new InvalidInputError(
      'This file is incomplete: its XML is cut off before the end. Export it again.',
    );
  }

  const root = parseRootElement(xml);
  if (root?.name !== rootName) throw new InvalidInputError(WRONG_KIND_MESSAGE);
  assertElementDepth(root, 1);
  return root;
}
