import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Timebase } from '../../../../core/model.ts';
import { formatTimecode } from '../../../../core/timecode.ts';
import { ArrowButton } from '../../components/Button.tsx';
import { Dropdown, TextInput } from '../../components/inputs.tsx';
import { TEXTS } from '../../texts.ts';
import type { TranscriptReader } from './useTranscriptReader.ts';

export function FindBar({ reader }: { reader: TranscriptReader }): ReactNode {
  const { searchText, changeSearchText, matches, matchIndex, showAdjacentMatch } = reader;
  const label = t('transcript.find.open');
  const hasMatches = matches.length > 0;
  const position = { matchNumber: matchIndex + 1, matchCount: matches.length };
  return (
    <div className="row">
      <div className="grow">
        <TextInput
          label={label}
          placeholder={label}
          value={searchText}
          onChange={changeSearchText}
          onEnter={() => showAdjacentMatch(1)}
        />
      </div>
      {searchText.trim() !== '' && (
        <>
          <div className="match-position muted">
            {hasMatches ? t('transcript.find.position', position) : t('transcript.find.noMatches')}
          </div>
          <ArrowButton
            direction="previous"
            label={t('transcript.find.previous')}
            isDisabled={!hasMatches}
            onClick={() => showAdjacentMatch(-1)}
          />
          <ArrowButton
            direction="next"
            label={t('transcript.find.next')}
            isDisabled={!hasMatches}
            onClick={() => showAdjacentMatch(1)}
          />
        </>
      )}
    </div>
  );
}

export function PageBar({
  reader,
  timebase,
}: {
  reader: TranscriptReader;
  timebase: Timebase;
}): ReactNode {
  const { pages, pageIndex, showPage } = reader;
  if (pages.length <= 1) return null;
  const options = pages.map(([{ startFrame }], index) => ({
    value: String(index),
    label: TEXTS.transcript.pageLabel(
      formatTimecode(startFrame, timebase),
      index + 1,
      pages.length,
    ),
  }));
  return (
    <div className="page-bar row">
      <ArrowButton
        direction="previous"
        label={TEXTS.transcript.previousPage}
        isDisabled={pageIndex === 0}
        onClick={() => showPage(pageIndex - 1)}
      />
      <div className="grow">
        <Dropdown
          label={TEXTS.transcript.page}
          value={String(pageIndex)}
          options={options}
          onChange={(value) => showPage(Number(value))}
        />
      </div>
      <ArrowButton
        direction="next"
        label={TEXTS.transcript.nextPage}
        isDisabled={pageIndex === pages.length - 1}
        onClick={() => showPage(pageIndex + 1)}
      />
    </div>
  );
}
