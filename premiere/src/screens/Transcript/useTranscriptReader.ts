import { useMemo, useState } from 'react';
import type { Segment } from '../../../../core/model.ts';
import { findMatches, type SearchMatch } from '../../../../core/transcript/search.ts';
import { paginateSegments } from './pagination.ts';

export interface TranscriptReader {
  pages: Segment[][];
  pageIndex: number;
  showPage(pageIndex: number): void;
  searchText: string;
  changeSearchText(text: string): void;
  matches: SearchMatch[];
  matchIndex: number;
  /** Wraps around at both ends. */
  showAdjacentMatch(step: 1 | -1): void;
}

/** Holds the page and the search of one language's text. */
export function useTranscriptReader(
  allSegments: readonly Segment[],
  language: string,
): TranscriptReader {
  const [searchText, setSearchText] = useState('');
  const [requestedMatchIndex, setRequestedMatchIndex] = useState(0);
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);

  const segments = useMemo(
    () => allSegments.filter((segment) => segment.language === language),
    [allSegments, language],
  );
  const pages = useMemo(() => paginateSegments(segments), [segments]);
  const matches = useMemo(
    () => findMatches(segments, { text: searchText, isWholeWord: false }),
    [segments, searchText],
  );
  // An edit made elsewhere can remove matches and pages.
  const matchIndex = Math.min(requestedMatchIndex, matches.length - 1);
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);

  function showMatch(searchMatches: SearchMatch[], index: number): void {
    setRequestedMatchIndex(index);
    const match = searchMatches.at(index);
    if (match) setRequestedPageIndex(pages.findIndex((page) => page.includes(match.segment)));
  }

  return {
    pages,
    pageIndex,
    showPage: setRequestedPageIndex,
    searchText,
    changeSearchText(text) {
      setSearchText(text);
      showMatch(findMatches(segments, { text, isWholeWord: false }), 0);
    },
    matches,
    matchIndex,
    showAdjacentMatch(step) {
      if (matches.length > 0)
        showMatch(matches, (matchIndex + step + matches.length) % matches.length);
    },
  };
}
