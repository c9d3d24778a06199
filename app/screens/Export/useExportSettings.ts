import { useMemo, useState } from 'react';
import { listInvalidCues } from '../../../core/cues/validation.ts';
import {
  EXPORT_FORMAT_TRAITS,
  FORMATS_BY_EXPORT_OPTION,
  type ExportFormat,
  type ExportOptions,
} from '../../../core/export-formats.ts';
import { listReadyLanguages } from '../../../core/languages.ts';
import type { Cue } from '../../../core/model.ts';
import { useCueContext, useLanguageRows, useProject, useRows } from '../../hooks/useOpenProject.ts';
import { DESTINATION_SECTIONS, type Destination, type DestinationFile } from './destinations.ts';

type OptionName = keyof ExportOptions;

/** What the user has chosen. An option that the user has not touched is absent. */
interface ExportChoice extends Partial<ExportOptions> {
  language: string;
  destination: Destination;
  file: DestinationFile;
}

export interface ExportSettings extends Pick<ExportChoice, 'language' | 'destination' | 'file'> {
  languages: string[];
  options: ExportOptions;
  /** The options that would change the chosen file. */
  optionNames: OptionName[];
  updateChoice(changes: Partial<ExportChoice>): void;
}

const DEFAULT_DESTINATION = DESTINATION_SECTIONS[0].destinations[0];
const MARKER_LIST_FORMATS: readonly ExportFormat[] = ['resolve-markers', 'avid-markers'];

function useHasMarkers(): boolean {
  return useRows('bookmarks').length + useRows('notes').length > 0;
}

export function useExportSettings(initialLanguage: string): ExportSettings {
  const project = useProject();
  const hasNotes = useRows('notes').length > 0;
  const hasMarkers = useHasMarkers();
  const languages = listReadyLanguages(project, useRows('translations'));
  const [choice, setChoice] = useState<ExportChoice>({
    language: initialLanguage,
    destination: DEFAULT_DESTINATION,
    file: DEFAULT_DESTINATION.files[0],
  });

  const optionNames: OptionName[] = ['includeParagraphMarkers'];
  if (hasNotes) optionNames.push('includeNotes');
  if (project.timebase.startTimecodeFrame > 0) optionNames.push('addStartTimecode');

  return {
    languages,
    language: languages.includes(choice.language) ? choice.language : project.language,
    destination: choice.destination,
    file: choice.file,
    options: {
      includeNotes: choice.includeNotes ?? false,
      includeParagraphMarkers: choice.includeParagraphMarkers ?? !hasMarkers,
      addStartTimecode: choice.addStartTimecode ?? false,
    },
    optionNames: optionNames.filter((name) =>
      FORMATS_BY_EXPORT_OPTION[name].includes(choice.file.format),
    ),
    updateChoice: (changes) => setChoice((current) => ({ ...current, ...changes })),
  };
}

/** Returns the cues whose errors block the chosen export. */
export function useBlockingCues({ language, file }: ExportSettings): readonly Cue[] {
  const cues = useLanguageRows('cues', language);
  const context = useCueContext(language);
  const invalidCues = useMemo(() => listInvalidCues(cues, context), [cues, context]);
  return EXPORT_FORMAT_TRAITS[file.format].containsCues ? invalidCues : [];
}

/** Returns why the chosen file would be empty, or null if it would have content. */
export function useEmptyFileReason(settings: ExportSettings): 'noCues' | 'noMarkers' | null {
  const { format } = settings.file;
  const hasCues = useLanguageRows('cues', settings.language).length > 0;
  const hasMarkers = useHasMarkers() || settings.options.includeParagraphMarkers;
  const containsOnlyCues = EXPORT_FORMAT_TRAITS[format].containsCues && format !== 'fcpxml';
  if (containsOnlyCues && !hasCues) return 'noCues';
  if (MARKER_LIST_FORMATS.includes(format) && !hasMarkers) return 'noMarkers';
  return null;
}
