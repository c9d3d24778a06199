import { useEffect, useMemo, useState } from 'react';
import { findLastStartedIndex } from '../../../../core/frames.ts';
import {
  findMatches,
  replaceMatches,
  type SearchMatch,
  type SearchQuery,
} from '../../../../core/transcript/search.ts';
import { useLanguageRows } from '../../../hooks/useOpenProject.ts';
import { useScreenScope } from '../screenScope.ts';
import { useSaveTranscript } from './useSaveTranscript.ts';

/** A position in the text that stays meaningful when the query or the text changes. */
interface TextPosition {
  segmentStartFrame: number;
  offset: number;
}

interface FindAndReplace {
  matchCount: number;
  currentIndex: number;
  moveToMatch(indexOffset: 1 | -1): void;
  replaceCurrentMatch(replacement: string): Promise<void>;
  replaceAllMatches(replacement: string): Promise<boolean>;
}

function getMatchPosition({ segment, startOffset }: SearchMatch): TextPosition {
  return { segmentStartFrame: segment.startFrame, offset: startOffset };
}

function compareToPosition({ segment, startOffset }: SearchMatch, position: TextPosition): number {
  return segment.startFrame - position.segmentStartFrame || startOffset - position.offset;
}

function groupBySegmentId(matches: readonly SearchMatch[]): Map<string, SearchMatch[]> {
  const groups = new Map<string, SearchMatch[]>();
  for (const match of matches) {
    const group = groups.get(match.segment.id);
    if (group) group.push(match);
    else groups.set(match.segment.id, [match]);
  }
  return groups;
}

/** Searches from the playhead's paragraph, highlights the matches and seeks to the current one. */
export function useFindAndReplace(language: string, query: SearchQuery): FindAndReplace {
  const { store, playback } = useScreenScope();
  const segments = useLanguageRows('segments', language);
  const saveTranscript = useSaveTranscript(language);
  const [position, setPosition] = useState<TextPosition>(() => {
    const index = findLastStartedIndex(segments, playback.getFrame());
    return { segmentStartFrame: index < 0 ? 0 : segments[index].startFrame, offset: 0 };
  });

  const matches = useMemo(() => findMatches(segments, query), [segments, query]);
  const matchesBySegmentId = useMemo(() => groupBySegmentId(matches), [matches]);
  const followingIndex = matches.findIndex((match) => compareToPosition(match, position) >= 0);
  const currentIndex = Math.max(0, followingIndex);
  const currentMatch = matches.at(currentIndex);
  const currentFrame = currentMatch?.segment.words[currentMatch.startWordIndex].startFrame;

  useEffect(() => {
    store.setState(({ search }) => ({ search: search && { matchesBySegmentId, currentMatch } }));
  }, [store, matchesBySegmentId, currentMatch]);

  useEffect(() => {
    if (currentFrame !== undefined) playback.seekToFrame(currentFrame);
  }, [playback, currentFrame]);

  return {
    matchCount: matches.length,
    currentIndex,
    moveToMatch(indexOffset) {
      const match = matches.at((currentIndex + indexOffset) % matches.length);
      if (match) setPosition(getMatchPosition(match));
    },
    async replaceCurrentMatch(replacement) {
      if (!currentMatch) return;
      const matchPosition = getMatchPosition(currentMatch);
      const isSaved = await saveTranscript((transcript) => {
        const latestMatches = findMatches(transcript.segments, query).filter(
          (match) => compareToPosition(match, matchPosition) === 0,
        );
        return replaceMatches(latestMatches, replacement, transcript.frameRate);
      });
      // The replacement can itself contain the query, so the search continues after it.
      const offset = matchPosition.offset + replacement.length;
      if (isSaved) setPosition({ ...matchPosition, offset });
    },
    replaceAllMatches: (replacement) =>
      saveTranscript((transcript) =>
        replaceMatches(findMatches(transcript.segments, query), replacement, transcript.frameRate),
      ),
  };
}
