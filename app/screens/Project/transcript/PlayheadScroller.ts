import type { FlashListRef } from '@shopify/flash-list';
import { findLastStartedIndex } from '../../../../core/frames.ts';
import type { SyncedRow } from '../../../../core/sync/collections.ts';
import type { Playback } from '../../../stores/Playback.ts';
import { PARAGRAPH_HEADER_HEIGHT, PARAGRAPH_TEXT_STYLE } from './paragraphLayout.ts';

export type SegmentListRef = FlashListRef<SyncedRow<'segments'>>;

/** Where the spoken word is after a scroll, as a fraction of the list's height. */
const TARGET_VIEW_POSITION = 0.35;
/** During playback, this much of the coming text stays visible below the spoken word. */
const LOOKAHEAD_HEIGHT = 2 * PARAGRAPH_TEXT_STYLE.lineHeight;

interface WordLocation {
  rowIndex: number;
  /** The word's position in the row below its header, from 0 to 1. */
  rowFraction: number;
  /** The word's distance from the top of the list's content. */
  offset: number;
}

/** Keeps the word at the playhead in view, also inside a paragraph that is taller than the list. */
export class PlayheadScroller {
  private scrollOffset = 0;
  private isScrolling = false;
  private firstRowId: string | undefined;

  constructor(
    private readonly list: SegmentListRef,
    private readonly playback: Playback,
  ) {
    this.firstRowId = this.getFirstRowId();
  }

  /** Records a scroll event. Returns true if the user has scrolled the spoken word out of view. */
  trackScroll(scrollOffset: number): boolean {
    const location = this.locateSpokenWord();
    const wasVisible = location !== null && this.isVisible(location, 0);
    this.scrollOffset = scrollOffset;
    const hasLeftView = wasVisible && !this.isScrolling && !this.isVisible(location, 0);

    // FlashList scrolls past a new first row, such as an edited one from a later page of changes.
    const isOffsetCorrection = this.getFirstRowId() !== this.firstRowId;
    this.firstRowId = this.getFirstRowId();
    if (hasLeftView && isOffsetCorrection) void this.revealSpokenWord();
    return hasLeftView && !isOffsetCorrection;
  }

  async revealSpokenWord(): Promise<void> {
    const { frame, isPlaying } = this.playback.store.getState();
    const location = this.locateSpokenWord();
    if (!location || this.isScrolling) return;
    if (this.isVisible(location, isPlaying ? LOOKAHEAD_HEIGHT : 0)) return;

    const { data } = this.list.props;
    this.isScrolling = true;
    await this.scrollToLocation(location);
    this.isScrolling = false;
    const hasMoved = this.playback.getFrame() !== frame || this.list.props.data !== data;
    if (hasMoved) await this.revealSpokenWord();
  }

  private getFirstRowId(): string | undefined {
    return this.list.props.data?.at(0)?.id;
  }

  /** Spans have no layout, so the word's position is interpolated from its index. */
  private locateSpokenWord(): WordLocation | null {
    const segments = this.list.props.data ?? [];
    const frame = this.playback.getFrame();
    const rowIndex = Math.max(0, findLastStartedIndex(segments, frame));
    const segment = segments.at(rowIndex);
    const layout = this.list.getLayout(rowIndex);
    if (!segment || !layout) return null;

    const { words, sourceText } = segment;
    const textFraction = (Math.max(0, findLastStartedIndex(words, frame)) + 0.5) / words.length;
    // A translation fills the lower half of its card.
    const rowFraction = sourceText === null ? textFraction : (1 + textFraction) / 2;
    const textTop = this.list.getFirstItemOffset() + layout.y + PARAGRAPH_HEADER_HEIGHT;
    const offset = textTop + (layout.height - PARAGRAPH_HEADER_HEIGHT) * rowFraction;
    return { rowIndex, rowFraction, offset };
  }

  private isVisible({ offset }: WordLocation, bottomMargin: number): boolean {
    const halfLineHeight = PARAGRAPH_TEXT_STYLE.lineHeight / 2;
    const y = offset - this.scrollOffset;
    const maxY = this.list.getWindowSize().height - halfLineHeight - bottomMargin;
    return y >= halfLineHeight && y <= maxY;
  }

  /** `viewPosition` makes FlashList apply the row's height, which it knows only after measuring. */
  private scrollToLocation({ rowIndex, rowFraction, offset }: WordLocation): Promise<void> {
    const { height } = this.list.getWindowSize();
    return this.list.scrollToIndex({
      index: rowIndex,
      viewPosition: rowFraction,
      viewOffset:
        (rowFraction - TARGET_VIEW_POSITION) * height + (1 - rowFraction) * PARAGRAPH_HEADER_HEIGHT,
      animated: Math.abs(offset - this.scrollOffset) < 2 * height,
    });
  }
}
