import type { XmlElement } from '@rgrove/parse-xml';
import { InvalidInputError } from '../../../../core/errors.ts';
import type { TimelineItem } from './timeline.ts';

const MAX_NESTING_DEPTH = 100;
/** The length that the XML would have if each reference were replaced by its target. */
const MAX_REFERENCED_LENGTH = 500_000_000;

export function createNestingError(): InvalidInputError {
  return new InvalidInputError(`This file is nested more than ${MAX_NESTING_DEPTH} levels deep.`);
}

export function createExpansionError(): InvalidInputError {
  return new InvalidInputError(
    'The clips in this file expand into too many cuts. Export a smaller part of the edit.',
  );
}

export function assertNestingDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH) throw createNestingError();
}

/** Tracks the references that a reader follows in one document. */
export class ReferenceTracker {
  private readonly itemsByElement = new Map<XmlElement, TimelineItem[]>();
  private readonly ancestors = new Set<XmlElement>();
  private referencedLength = 0;

  /** Bounds the work that many references to one large element can cause. */
  countReference(target: XmlElement): void {
    this.referencedLength += target.end - target.start;
    if (this.referencedLength > MAX_REFERENCED_LENGTH) throw createExpansionError();
  }

  /** Reads `element` once, however often it is referenced, and rejects reference cycles. */
  readOnce(element: XmlElement, readItems: () => TimelineItem[]): TimelineItem[] {
    const cachedItems = this.itemsByElement.get(element);
    if (cachedItems) return cachedItems;
    if (this.ancestors.has(element)) {
      throw new InvalidInputError(
        'This file has a circular reference: a nested clip or sequence contains itself.',
      );
    }

    this.ancestors.add(element);
    assertNestingDepth(this.ancestors.size);
    const items = readItems();
    this.ancestors.delete(element);
    this.itemsByElement.set(element, items);
    return items;
  }
}
