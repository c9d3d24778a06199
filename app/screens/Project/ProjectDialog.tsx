import type { ReactNode } from 'react';
import {
  AddAnnotationDialog,
  DeleteAnnotationDialog,
  EditAnnotationDialog,
} from './annotations/AnnotationDialogs.tsx';
import { AddParagraphDialog } from './editing/AddParagraphDialog.tsx';
import {
  MergeSpeakerDialog,
  ReassignParagraphDialog,
  ReassignRangeDialog,
  RenameSpeakerDialog,
} from './editing/SpeakerDialogs.tsx';
import { useScreenScope, useScreenState } from './screenScope.ts';
import { GoToTimecodeDialog } from './TimecodeDialogs.tsx';

/** Shows the requested dialog outside the lists, so that recycling a cell cannot discard its text. */
export function ProjectDialog({ language }: { language: string }): ReactNode {
  const { store } = useScreenScope();
  const dialog = useScreenState((state) => state.dialog);
  if (!dialog) return null;

  const props = { language, onClose: () => store.setState({ dialog: null }) };
  switch (dialog.kind) {
    case 'addAnnotation':
      return <AddAnnotationDialog {...props} collection={dialog.collection} range={dialog.range} />;
    case 'editAnnotation':
      return <EditAnnotationDialog {...props} annotation={dialog.annotation} />;
    case 'deleteAnnotation':
      return <DeleteAnnotationDialog {...props} annotation={dialog.annotation} />;
    case 'renameSpeaker':
      return <RenameSpeakerDialog {...props} speaker={dialog.speaker} />;
    case 'mergeSpeaker':
      return <MergeSpeakerDialog {...props} speaker={dialog.speaker} />;
    case 'reassignParagraph':
      return <ReassignParagraphDialog {...props} segmentId={dialog.segmentId} />;
    case 'reassignRange':
      return <ReassignRangeDialog {...props} range={dialog.range} />;
    case 'addParagraph':
      return <AddParagraphDialog {...props} frame={dialog.frame} />;
    case 'goToTimecode':
      return <GoToTimecodeDialog {...props} frame={dialog.frame} />;
  }
}
