import { XmlElement } from '@rgrove/parse-xml';

export function getChildElements(parent: XmlElement | undefined): XmlElement[] {
  return parent?.children.filter((child) => child instanceof XmlElement) ?? [];
}

export function findChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
  return getChildElements(parent).filter((child) => child.name === name);
}

/** Follows `path`, taking the first child of each name. */
export function findChild(
  parent: XmlElement | undefined,
  ...path: string[]
): XmlElement | undefined {
  return path.reduce((element, name) => findChildren(element, name).at(0), parent);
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
