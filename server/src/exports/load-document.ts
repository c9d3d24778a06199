import type { SegmentContent } from '../../../core/model.ts';
import { listBookmarks, listNotes, listRanges } from '../annotations/queries.ts';
import type { Transaction } from '../database/database.ts';
import { getMediaTimebase } from '../ffmpeg/probe.ts';
import type { ExportDocument, ExportMedia } from '../formats/export-document.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { listSegments } from '../transcripts/queries.ts';
import { listCueContents, type ExportSettings } from './queries.ts';
import { groupTranslatedSentences } from './translated-paragraphs.ts';

function describeMedia(project: ProjectRecord): ExportMedia {
  const { id, mediaInfo, fileName, durationSec, timebase } = project;
  if (!mediaInfo || !fileName) throw new Error(`Project ${id} has no measured media`);
  const { video, audioStreams } = mediaInfo;
  return {
    fileName,
    durationSec,
    startTimecodeFrame: getMediaTimebase(mediaInfo, timebase.frameRate).startTimecodeFrame,
    pictureSize: video && { width: video.width, height: video.height },
    audioChannelCount: audioStreams.reduce((sum, { channelCount }) => sum + channelCount, 0),
    audioSampleRate: audioStreams[0].sampleRate,
  };
}

async function loadParagraphs(
  snapshot: Transaction,
  project: ProjectRecord,
  language: string,
): Promise<SegmentContent[]> {
  const sourceParagraphs = await listSegments(snapshot, project.id, project.language);
  if (language === project.language) return sourceParagraphs;
  const sentences = await listSegments(snapshot, project.id, language);
  return groupTranslatedSentences(sentences, sourceParagraphs);
}

/** Reads one snapshot, so that the document never contains half of an edit. */
export async function loadExportDocument(
  snapshot: Transaction,
  project: ProjectRecord,
  { language, options }: ExportSettings,
): Promise<ExportDocument> {
  return {
    title: project.title,
    language,
    timebase: project.timebase,
    media: describeMedia(project),
    sourceClipRef: project.sourceClipRef,
    segments: await loadParagraphs(snapshot, project, language),
    cues: await listCueContents(snapshot, project.id, language),
    selects: await listRanges(snapshot, project.id),
    bookmarks: await listBookmarks(snapshot, project.id),
    notes: await listNotes(snapshot, project.id),
    options,
  };
}
