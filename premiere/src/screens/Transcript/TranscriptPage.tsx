import { useMemo, useState, type ReactNode } from 'react';
import { DARK_COLORS } from '../../../../app/constants/colors.ts';
import type { Timebase, Word } from '../../../../core/model.ts';
import { listSpeakers } from '../../../../core/transcript/speakers.ts';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { TEXTS } from '../../texts.ts';
import { Paragraph } from './Paragraph.tsx';
import type { TranscriptReader } from './useTranscriptReader.ts';

const SPEAKER_COLORS = DARK_COLORS.speakerTexts;

interface TranscriptPageProps {
  reader: TranscriptReader;
  timebase: Timebase;
  onSeek(frame: number): void;
}

export function TranscriptPage({ reader, timebase, onSeek }: TranscriptPageProps): ReactNode {
  const { pages, pageIndex, showPage, matches, matchIndex } = reader;
  const [clickedWord, setClickedWord] = useState<Word | null>(null);
  const speakers = useMemo(() => listSpeakers(pages.flat()), [pages]);
  if (pages.length === 0)
    return <EmptyState title={TEXTS.transcript.emptyTitle} message={TEXTS.transcript.empty} />;

  function seekToWord(word: Word): void {
    setClickedWord(word);
    onSeek(word.startFrame);
  }

  return (
    <>
      {pages[pageIndex].map((segment) => (
        <Paragraph
          key={segment.id}
          segment={segment}
          timebase={timebase}
          speakerColor={SPEAKER_COLORS[speakers.indexOf(segment.speaker) % SPEAKER_COLORS.length]}
          matches={matches.filter((match) => match.segment === segment)}
          currentMatch={matches.at(matchIndex)}
          clickedWord={clickedWord}
          onWordClick={seekToWord}
        />
      ))}
      {pageIndex < pages.length - 1 && (
        <Button label={TEXTS.transcript.continueReading} onClick={() => showPage(pageIndex + 1)} />
      )}
    </>
  );
}
