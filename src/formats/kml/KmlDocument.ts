import type {InputFile} from '../import/InputFiles';
import type {XmlElement} from '../xml/XmlElement';
import {getChildText} from '../xml/XmlElement';

/** A KML file, on its own or in a KMZ. */
export interface KmlDocument {
  file: InputFile;
  /** The NetworkLink that led to it, whose folders and Region it inherits. */
  link?: {folderPath: string[]; minLodPixels: number | null};
}

/** Returns the names of `container` and the Folders around it, outermost first. */
export function listFolderNames(
  container: XmlElement | null,
  {link}: KmlDocument,
): string[] {
  const names: string[] = [];
  for (let element = container; element; element = element.parent) {
    const name = element.name === 'Folder' ? getChildText(element, 'name') : '';
    if (name !== '') {
      names.unshift(name);
    }
  }
  return link ? [...link.folderPath, ...names] : names;
}
