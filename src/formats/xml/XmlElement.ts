export interface XmlElement {
  /** The tag name without its namespace prefix. */
  name: string;
  /** By qualified name, for example `xlink:href`. */
  attributes: Record<string, string | undefined>;
  parent: XmlElement | null;
  children: XmlElement[];
  /** The element's own text and CDATA, untrimmed, from the first that is not only white space. */
  text: string;
}

export function findChild(
  element: XmlElement | undefined,
  name: string,
): XmlElement | undefined {
  const children = element?.children ?? [];
  // An indexed loop: this runs several times for each element of a file, on an interpreter.
  for (let index = 0; index < children.length; index++) {
    if (children[index].name === name) {
      return children[index];
    }
  }
  return undefined;
}

export function listChildren(
  element: XmlElement | undefined,
  name: string,
): XmlElement[] {
  return element?.children.filter(child => child.name === name) ?? [];
}

/** Returns the trimmed text of the first such child, or an empty string. */
export function getChildText(
  element: XmlElement | undefined,
  name: string,
): string {
  return findChild(element, name)?.text.trim() ?? '';
}
