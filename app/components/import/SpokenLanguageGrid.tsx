import type { ReactNode } from 'react';
import { useServerInfo } from '../../hooks/useServerInfo.ts';
import { LanguageGrid } from '../LanguageGrid.tsx';
import { QueryResult } from '../QueryResult.tsx';

interface SpokenLanguageGridProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

/** A choice of one of the languages that the server can transcribe. */
export function SpokenLanguageGrid({ selectedCode, onSelect }: SpokenLanguageGridProps): ReactNode {
  return (
    <QueryResult query={useServerInfo()}>
      {({ transcriptionLanguages }) => (
        <LanguageGrid
          role="radio"
          availableCodes={transcriptionLanguages}
          selectedCodes={[selectedCode]}
          onPress={onSelect}
        />
      )}
    </QueryResult>
  );
}
