import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useProject } from '../../hooks/useOpenProject.ts';

const MIN_FULL_LAYOUT_HEIGHT = 560;
const MIN_FULL_LAYOUT_HEIGHT_WITH_KEYBOARD = 700;
const PICTURE_ASPECT_RATIO = 16 / 9;
const MIN_PICTURE_HEIGHT = 100;
/** Without a picture, the preview holds only the scrubber and the cue. */
const AUDIO_PREVIEW_HEIGHT = 128;
/** The height that the rest of the screen needs to show the selected cue in full. */
const RESERVED_HEIGHT = { full: 500, compact: 300 };

interface EditorLayout {
  keyboardHeight: number;
  /** True when there is room only for the picture, the cues and the toolbar. */
  isCompact: boolean;
  pictureHeight: number;
}

/** Divides the height that the keyboard leaves, so that the edited cue and its preview both fit. */
export function useEditorLayout(): EditorLayout {
  const { width, height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { pictureSize } = useProject();
  const preferredHeight = pictureSize ? width / PICTURE_ASPECT_RATIO : AUDIO_PREVIEW_HEIGHT;
  const availableHeight = height - keyboardHeight;
  const isCompact =
    availableHeight <
    (keyboardHeight > 0 ? MIN_FULL_LAYOUT_HEIGHT_WITH_KEYBOARD : MIN_FULL_LAYOUT_HEIGHT);
  const spareHeight = availableHeight - RESERVED_HEIGHT[isCompact ? 'compact' : 'full'];
  const maxPictureHeight = Math.max(MIN_PICTURE_HEIGHT, spareHeight);
  return {
    keyboardHeight,
    isCompact,
    pictureHeight: Math.round(Math.min(preferredHeight, maxPictureHeight)),
  };
}
