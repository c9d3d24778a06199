/** Cues as FCPXML captions and titles, for connecting to a clip of the whole media file. */
import type { PrintableCue } from '../content/cues.ts';
import type { SourceMedia } from '../content/source-media.ts';
import { createNode, type XmlAttributes, type XmlNode } from '../xml/write-xml.ts';
import { formatSourceRange } from './fcpxml-time.ts';

export const TITLE_EFFECT = createNode('effect', {
  id: 'r3',
  name: 'Basic Title',
  uid: '.../Titles.localized/Bumper:Opener.localized/Basic Title.localized/Basic Title.moti',
});

/** Basic Title's coordinates have their origin at the centre of a picture 1,080 units high. */
const TITLE_POSITION_KEY = '9999/999166631/999166633/1/100/101';
const TITLE_LAST_BASELINE = -450;
const TITLE_LINE_HEIGHT = 60;

const ITT_MAX_LINE_COUNT = 2;

const CAPTION_STYLE = {
  font: '.AppleSystemUIFont',
  fontSize: 13,
  fontFace: 'Regular',
  fontColor: '1 1 1 1',
  backgroundColor: '0 0 0 1',
};
const TITLE_STYLE = {
  font: 'Helvetica',
  fontSize: 50,
  fontFace: 'Regular',
  fontColor: '1 1 1 1',
  shadowColor: '0 0 0 0.75',
  shadowOffset: '4 315',
  alignment: 'center',
};

function buildPlacement(cue: PrintableCue, source: SourceMedia): XmlAttributes {
  const { start, duration } = formatSourceRange(cue, source);
  return { lane: 1, offset: start, name: cue.lines.join(' '), duration };
}

function buildTextRun(cue: PrintableCue, styleId: string): XmlNode {
  return createNode('text-style', { ref: styleId }, [cue.lines.join('\n')]);
}

function buildStyleDefinition(styleId: string, style: XmlAttributes): XmlNode {
  return createNode('text-style-def', { id: styleId }, [createNode('text-style', style)]);
}

export function buildCaptions(
  cues: PrintableCue[],
  source: SourceMedia,
  language: string,
): XmlNode[] {
  const fitsItt = cues.every(({ lines }) => lines.length <= ITT_MAX_LINE_COUNT);
  const role = fitsItt ? `iTT?captionFormat=ITT.${language}` : `SRT?captionFormat=SRT.${language}`;
  return cues.map((cue, index) => {
    const styleId = `caption${index + 1}`;
    return createNode('caption', { ...buildPlacement(cue, source), role }, [
      createNode('text', { placement: 'bottom' }, [buildTextRun(cue, styleId)]),
      buildStyleDefinition(styleId, CAPTION_STYLE),
    ]);
  });
}

export function buildTitles(cues: PrintableCue[], source: SourceMedia): XmlNode[] {
  return cues.map((cue, index) => {
    const styleId = `title${index + 1}`;
    const firstBaseline = TITLE_LAST_BASELINE + (cue.lines.length - 1) * TITLE_LINE_HEIGHT;
    return createNode(
      'title',
      { ref: TITLE_EFFECT.attributes.id, ...buildPlacement(cue, source) },
      [
        createNode('param', {
          name: 'Position',
          key: TITLE_POSITION_KEY,
          value: `0 ${firstBaseline}`,
        }),
        createNode('text', {}, [buildTextRun(cue, styleId)]),
        buildStyleDefinition(styleId, TITLE_STYLE),
      ],
    );
  });
}
