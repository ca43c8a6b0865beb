export interface XmlElement {
  /** The tag name without its namespace prefix. */
  name: string;
  /** By qualified name, for example `xlink:href`. */
  attributes: Record<string, string | undefined>;
  parent: XmlElement | null;
  children: XmlElement[];
  /** The element's own text and CDATA, untrimmed. */
  text: string;
}

export function findChild(
  element: XmlElement | undefined,
  name: string,
): XmlElement | undefined {
  return element?.children.find(child => child.name === name);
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
