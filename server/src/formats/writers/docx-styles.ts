/** Named Word styles, so that a recipient can restyle the whole transcript at once. */
import { BorderStyle, ShadingType, type IStylesOptions } from 'docx';

const TEXT_COLOR = '1A1A1A';
const SECONDARY_COLOR = '5F6368';
const RULE_COLOR = 'C9CCD1';
const NOTE_BACKGROUND_COLOR = 'FFF6DD';

/** Font sizes are in half-points; spacing and indents are in twentieths of a point. */
export function buildStyles(language: string): IStylesOptions {
  return {
    default: {
      document: {
        run: {
          font: { ascii: 'Calibri', hAnsi: 'Calibri', cs: 'Arial' },
          size: 22,
          color: TEXT_COLOR,
          language: { value: language, eastAsia: language, bidirectional: language },
        },
      },
      title: { run: { size: 44, bold: true }, paragraph: { spacing: { after: 80 } } },
    },
    paragraphStyles: [
      {
        id: 'Details',
        name: 'Details',
        run: { size: 19, color: SECONDARY_COLOR },
        paragraph: {
          spacing: { after: 360 },
          border: { bottom: { style: BorderStyle.SINGLE, size: 6, space: 10, color: RULE_COLOR } },
        },
      },
      {
        id: 'Speaker',
        name: 'Speaker',
        paragraph: { keepNext: true, spacing: { before: 240, after: 40 } },
      },
      { id: 'Speech', name: 'Speech', paragraph: { spacing: { after: 80, line: 288 } } },
      {
        id: 'Note',
        name: 'Note',
        run: { size: 20 },
        paragraph: {
          indent: { left: 480, right: 480 },
          spacing: { before: 120, after: 120 },
          shading: { type: ShadingType.CLEAR, fill: NOTE_BACKGROUND_COLOR },
        },
      },
      {
        id: 'Footer',
        name: 'footer',
        run: { size: 17, color: SECONDARY_COLOR },
        paragraph: { alignment: 'center' },
      },
    ],
    characterStyles: [
      { id: 'Name', name: 'Name', run: { bold: true } },
      { id: 'Timecode', name: 'Timecode', run: { size: 18, color: SECONDARY_COLOR } },
    ],
  };
}
