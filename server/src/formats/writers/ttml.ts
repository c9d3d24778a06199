/** TTML in the IMSC 1 text profile, with the media time base. */
import { isRightToLeft } from '../../../../core/languages.ts';
import { formatCueTime, listPrintableCues, type PrintableCue } from '../content/cues.ts';
import type { SubtitleDocument } from '../export-document.ts';
import { toSingleLine } from '../text.ts';
import { createNode, serializeXml, type XmlNode } from '../xml/write-xml.ts';

const ROOT_ATTRIBUTES = {
  xmlns: 'http://www.w3.org/ns/ttml',
  'xmlns:ttm': 'http://www.w3.org/ns/ttml#metadata',
  'xmlns:ttp': 'http://www.w3.org/ns/ttml#parameter',
  'xmlns:tts': 'http://www.w3.org/ns/ttml#styling',
  'ttp:profile': 'http://www.w3.org/ns/ttml/profile/imsc1/text',
  'ttp:timeBase': 'media',
};
const STYLE_ID = 'subtitle';
const REGION_ID = 'bottom';

function buildHead({ title, language }: SubtitleDocument): XmlNode {
  const style = createNode('style', {
    'xml:id': STYLE_ID,
    'tts:color': 'white',
    'tts:fontFamily': 'proportionalSansSerif',
    'tts:fontSize': '80%',
    'tts:textAlign': 'center',
    'tts:textOutline': 'black 5%',
    'tts:direction': isRightToLeft(language) ? 'rtl' : 'ltr',
    'tts:unicodeBidi': 'embed',
  });
  const region = createNode('region', {
    'xml:id': REGION_ID,
    'tts:origin': '10% 10%',
    'tts:extent': '80% 80%',
    'tts:displayAlign': 'after',
  });
  return createNode('head', {}, [
    createNode('metadata', {}, [createNode('ttm:title', {}, [toSingleLine(title)])]),
    createNode('styling', {}, [style]),
    createNode('layout', {}, [region]),
  ]);
}

function buildParagraph(cue: PrintableCue, document: SubtitleDocument): XmlNode {
  const begin = formatCueTime(cue.startFrame, document);
  const end = formatCueTime(cue.endFrame, document);
  const content = cue.lines.flatMap((line, index) =>
    index === 0 ? [line] : [createNode('br', {}), line],
  );
  return createNode('p', { begin, end, style: STYLE_ID }, content);
}

export function writeTtml(document: SubtitleDocument): string {
  const paragraphs = listPrintableCues(document.cues).map((cue) => buildParagraph(cue, document));
  const root = createNode('tt', { ...ROOT_ATTRIBUTES, 'xml:lang': document.language }, [
    buildHead(document),
    createNode('body', { region: REGION_ID }, [createNode('div', {}, paragraphs)]),
  ]);
  return serializeXml(root, { hasDoctype: false });
}
