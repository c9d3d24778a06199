export const EXPORT_FORMATS = [
  'docx',
  'txt',
  'srt',
  'vtt',
  'ttml',
  'burned-in-mp4',
  'fcpxml',
  'resolve-markers',
  'xmeml',
  'edl',
  'avid-markers',
  'avid-subcap',
] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

interface ExportFormatTraits {
  /** Cue errors block the export of these formats only. */
  containsCues: boolean;
  requiresVideo: boolean;
}

export const EXPORT_FORMAT_TRAITS: Record<ExportFormat, ExportFormatTraits> = {
  docx: { containsCues: false, requiresVideo: false },
  txt: { containsCues: false, requiresVideo: false },
  srt: { containsCues: true, requiresVideo: false },
  vtt: { containsCues: true, requiresVideo: false },
  ttml: { containsCues: true, requiresVideo: false },
  'burned-in-mp4': { containsCues: true, requiresVideo: true },
  fcpxml: { containsCues: true, requiresVideo: false },
  'resolve-markers': { containsCues: false, requiresVideo: false },
  xmeml: { containsCues: false, requiresVideo: false },
  edl: { containsCues: false, requiresVideo: false },
  'avid-markers': { containsCues: false, requiresVideo: false },
  'avid-subcap': { containsCues: true, requiresVideo: false },
};

export interface ExportOptions {
  /** Prints notes in documents. Marker lists always contain them. */
  includeNotes: boolean;
  /** Adds a marker for each paragraph to marker lists. */
  includeParagraphMarkers: boolean;
  /** Adds the start timecode to the clock times of subtitle files. */
  addStartTimecode: boolean;
}

/** The formats whose output each option changes. */
export const FORMATS_BY_EXPORT_OPTION: Record<keyof ExportOptions, readonly ExportFormat[]> = {
  includeNotes: ['docx', 'txt'],
  includeParagraphMarkers: ['fcpxml', 'resolve-markers', 'xmeml', 'avid-markers'],
  addStartTimecode: ['srt', 'vtt', 'ttml'],
};
