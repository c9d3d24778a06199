import { escapeUTF8 } from 'entities';
import { toPrintableLines, toSingleLine } from '../text.ts';

/** An attribute whose value is null is omitted. */
export type XmlAttributes = Record<string, string | number | null>;

export interface XmlNode {
  name: string;
  attributes: XmlAttributes;
  children: (XmlNode | string)[];
}

export function createNode(
  name: string,
  attributes: XmlAttributes,
  children: XmlNode['children'] = [],
): XmlNode {
  return { name, attributes, children };
}

function serializeAttributes(attributes: XmlAttributes): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => ` ${name}="${escapeUTF8(toSingleLine(String(value)))}"`)
    .join('');
}

function serializeChildren(children: XmlNode['children'], indentation: string): string {
  const childIndentation = `${indentation}\t`;
  const parts = children.map((child) =>
    typeof child === 'string'
      ? escapeUTF8(toPrintableLines(child).join('\n'))
      : serializeNode(child, childIndentation),
  );
  // Indentation beside text would become part of that text.
  if (children.some((child) => typeof child === 'string')) return parts.join('');
  return `${parts.map((part) => `\n${childIndentation}${part}`).join('')}\n${indentation}`;
}

function serializeNode({ name, attributes, children }: XmlNode, indentation: string): string {
  const tagContent = name + serializeAttributes(attributes);
  if (children.length === 0) return `<${tagContent}/>`;
  return `<${tagContent}>${serializeChildren(children, indentation)}</${name}>`;
}

/** Escapes all text and attribute values, and replaces the characters that XML forbids. */
export function serializeXml(root: XmlNode, { hasDoctype }: { hasDoctype: boolean }): string {
  const doctype = hasDoctype ? `<!DOCTYPE ${root.name}>\n` : '';
  return `<?xml version="1.0" encoding="UTF-8"?>\n${doctype}${serializeNode(root, '')}\n`;
}
