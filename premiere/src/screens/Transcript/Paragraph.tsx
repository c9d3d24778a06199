import { Fragment, type ReactNode } from 'react';
import { isRightToLeft } from '../../../../core/languages.ts';
import type { Segment, Timebase, Word } from '../../../../core/model.ts';
import { formatTimecode } from '../../../../core/timecode.ts';
import type { SearchMatch } from '../../../../core/transcript/search.ts';
import { getWordSeparator } from '../../../../core/word-joining.ts';
import { Pressable } from '../../components/Pressable.tsx';

interface ParagraphProps {
  segment: Segment;
  timebase: Timebase;
  speakerColor: string;
  /** The matches in `segment`. */
  matches: SearchMatch[];
  currentMatch: SearchMatch | undefined;
  clickedWord: Word | null;
  onWordClick(word: Word): void;
}

function scrollToElement(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

export function Paragraph({
  segment,
  timebase,
  speakerColor,
  matches,
  currentMatch,
  clickedWord,
  onWordClick,
}: ParagraphProps): ReactNode {
  const { words, language } = segment;

  function renderWord(word: Word, index: number): ReactNode {
    const wordMatches = matches.filter(
      (match) => match.startWordIndex <= index && index < match.endWordIndex,
    );
    const isCurrentMatch = wordMatches.some((match) => match === currentMatch);
    const classNames = [
      'word',
      wordMatches.length > 0 && 'match',
      isCurrentMatch && 'current-match',
      word === clickedWord && 'clicked',
    ];
    return (
      <Fragment key={index}>
        {index > 0 && getWordSeparator(words[index - 1].text, word, language)}
        <span
          ref={isCurrentMatch ? scrollToElement : null}
          className={classNames.filter(Boolean).join(' ')}
          onClick={() => onWordClick(word)}
        >
          {word.text}
        </span>
      </Fragment>
    );
  }

  return (
    <div className="paragraph">
      <div className="row">
        <div className="strong truncated" style={{ color: speakerColor }}>
          {segment.speaker}
        </div>
        <Pressable className="timecode" onClick={() => onWordClick(words[0])}>
          {formatTimecode(segment.startFrame, timebase)}
        </Pressable>
      </div>
      <div
        role="paragraph"
        className="paragraph-text"
        lang={language}
        dir={isRightToLeft(language) ? 'rtl' : 'ltr'}
      >
        {words.map(renderWord)}
      </div>
    </div>
  );
}
