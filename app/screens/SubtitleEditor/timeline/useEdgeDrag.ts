import { moveCueEdge, snapCueEdge, type CueEdge } from '../../../../core/cues/retiming.ts';
import type { Cue } from '../../../../core/model.ts';
import { playSelectionHaptic } from '../../../components/haptics.ts';
import { getVisibleEdgeFrame } from '../editing/CueCommands.ts';
import { useEditorScope } from '../editing/editorScope.ts';

const SNAP_DISTANCE_PIXELS = 10;

interface EdgeDrag {
  /** Shows the edge at `frame`, or at a nearby cut, with the picture following. Saves nothing. */
  previewEdge: (edge: CueEdge, frame: number, pixelsPerFrame: number) => void;
  /** Saves the previewed edge, unless the gesture was cancelled. */
  finishEdgeDrag: (isCompleted: boolean) => Promise<void>;
}

export function useEdgeDrag(selectedCue: Cue | undefined): EdgeDrag {
  const { session, cueCommands, playback, context } = useEditorScope();
  return {
    previewEdge(edge, frame, pixelsPerFrame) {
      if (!selectedCue) return;
      const snappedFrame = snapCueEdge(edge, frame, SNAP_DISTANCE_PIXELS / pixelsPerFrame, context);
      const cue =
        moveCueEdge(selectedCue, edge, snappedFrame, context).savedRows.at(0) ?? selectedCue;
      if (cue[edge] === session.store.getState().draggedEdge?.frame) return;
      if (snappedFrame !== frame) playSelectionHaptic();
      session.store.setState({ draggedEdge: { edge, frame: cue[edge] } });
      playback.seekToFrame(getVisibleEdgeFrame(cue, edge));
    },

    async finishEdgeDrag(isCompleted) {
      const { draggedEdge } = session.store.getState();
      if (draggedEdge && isCompleted) {
        await cueCommands.setEdge(draggedEdge.edge, draggedEdge.frame);
      }
      session.store.setState({ draggedEdge: null });
    },
  };
}
