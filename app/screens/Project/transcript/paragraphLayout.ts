import type { TextStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/layout.ts';

export const PARAGRAPH_HEADER_HEIGHT = MIN_TOUCH_SIZE;

/** Lines are tall so that a single word is easy to tap. */
export const PARAGRAPH_TEXT_STYLE = { fontSize: 17, lineHeight: 28 } as const satisfies TextStyle;
