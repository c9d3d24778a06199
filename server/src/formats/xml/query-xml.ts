import { XmlElement, type XmlNode } from '@rgrove/parse-xml';

function isElementNamed(node: XmlNode, name: string): node is XmlElement {
  return node instanceof XmlElement && node.name === name;
}

export function getChildElements(parent: XmlElement | undefined): XmlElement[] {
  return parent?.children.filter((child) => child instanceof XmlElement) ?? [];
}

export function findChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((child) => isElementNamed(child, name)) ?? [];
}

/** Follows `path`, taking the first child of each name. */
export function findChild(
  parent: XmlElement | undefined,
  ...path: string[]
): XmlElement | undefined {
  return path.reduce(
    (element, name) => element?.children.find((child) => isElementNamed(child, name)),
    parent,
  );
}

/** Returns the trimmed text at `path`, or undefined if the element is missing or empty. */
export function findText(parent: XmlElement | undefined, ...path: string[]): string | undefined {
  return findChild(parent, ...path)?.text.trim() || undefined;
}

/** Returns the descendants that have one of `names`, in document order. */
export function findDescendants(root: XmlElement, ...names: string[]): XmlElement[] {
  const matches: XmlElement[] = [];
  const visitElement = (element: XmlElement): void => {
    if (names.includes(element.name)) matches.push(element);
    getChildElements(element).forEach(visitElement);
  };
  getChildElements(root).forEach(visitElement);
  return matches;
}
