import type { XmlElement } from '@rgrove/parse-xml';
import { InvalidInputError } from '../../../../core/errors.ts';
import { quoteExcerpt } from '../input-file.ts';
import { findDescendants, getChildElements } from '../xml/query-xml.ts';

function isDefinition(element: XmlElement): boolean {
  return getChildElements(element).length > 0;
}

function getDefinitionKey({ name, attributes }: XmlElement): string {
  return `${name} ${attributes.id}`;
}

/** Elements that an xmeml document defines once. Other uses are empty elements with the same id. */
export class XmemlDefinitions {
  private readonly definitions: XmlElement[];
  private readonly definitionByKey: Map<string, XmlElement>;

  constructor(root: XmlElement) {
    this.definitions = findDescendants(root, 'file', 'sequence', 'clip', 'multiclip').filter(
      isDefinition,
    );
    this.definitionByKey = new Map(
      this.definitions.map((definition) => [getDefinitionKey(definition), definition]),
    );
  }

  findFirstDefinition(name: string): XmlElement | undefined {
    return this.definitions.find((definition) => definition.name === name);
  }

  resolveReference(element: XmlElement): XmlElement {
    const { id } = element.attributes;
    if (id === undefined || isDefinition(element)) return element;
    const definition = this.definitionByKey.get(getDefinitionKey(element));
    if (!definition) {
      throw new InvalidInputError(
        `A clip refers to ${quoteExcerpt(id)}, which this file doesn't describe. Export it again.`,
      );
    }
    return definition;
  }
}
