import type { ExportFormat } from '../../../core/export-formats.ts';
import type { fileExport } from '../../locales/en/fileExport.ts';

export interface DestinationFile {
  format: ExportFormat;
  instructionKey: keyof typeof fileExport.instructions;
}

/** A tool or a use for which the user exports. */
export interface Destination {
  id: keyof typeof fileExport.destinations;
  /** The first is the default. */
  files: readonly DestinationFile[];
}

interface DestinationSection {
  id: keyof typeof fileExport.sections;
  destinations: readonly Destination[];
}

export const DESTINATION_SECTIONS: readonly DestinationSection[] = [
  {
    id: 'subtitles',
    destinations: [
      { id: 'srt', files: [{ format: 'srt', instructionKey: 'srt' }] },
      { id: 'vtt', files: [{ format: 'vtt', instructionKey: 'vtt' }] },
      { id: 'ttml', files: [{ format: 'ttml', instructionKey: 'ttml' }] },
      { id: 'video', files: [{ format: 'burned-in-mp4', instructionKey: 'video' }] },
    ],
  },
  {
    id: 'editors',
    destinations: [
      { id: 'finalCut', files: [{ format: 'fcpxml', instructionKey: 'finalCutXml' }] },
      {
        id: 'premiere',
        files: [
          { format: 'xmeml', instructionKey: 'premiereXml' },
          { format: 'edl', instructionKey: 'premiereEdl' },
          { format: 'srt', instructionKey: 'premiereSrt' },
        ],
      },
      {
        id: 'resolve',
        files: [
          { format: 'fcpxml', instructionKey: 'resolveXml' },
          { format: 'resolve-markers', instructionKey: 'resolveMarkers' },
          { format: 'srt', instructionKey: 'resolveSrt' },
        ],
      },
      {
        id: 'avid',
        files: [
          { format: 'avid-markers', instructionKey: 'avidMarkers' },
          { format: 'avid-subcap', instructionKey: 'avidSubCap' },
          { format: 'edl', instructionKey: 'avidEdl' },
        ],
      },
    ],
  },
  {
    id: 'documents',
    destinations: [
      { id: 'word', files: [{ format: 'docx', instructionKey: 'word' }] },
      { id: 'text', files: [{ format: 'txt', instructionKey: 'text' }] },
    ],
  },
];
