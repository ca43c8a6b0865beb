import {translateMessage} from '@/locales/translateMessage';

import {FieldList} from '../import/FieldList';
import type {SourceLayer} from '../import/ImportSource';
import type {XmlElement} from '../xml/XmlElement';
import {getChildText} from '../xml/XmlElement';

const FILE_LAYER_INDEX = 0;

export const OVERLAY_LAYER_INDEX = 1;

function findLayerDocument(element: XmlElement | null): XmlElement | null {
  if (!element) {
    return null;
  }
  const {name, parent} = element;
  return name === 'Document' &&
    parent?.name === 'Document' &&
    parent.parent?.name === 'kml'
    ? element
    : findLayerDocument(parent);
}

/** A file is one layer, except that each named Document directly inside the outermost one is its own. */
export class KmlLayers {
  readonly list: SourceLayer[];
  private readonly indexesByDocument = new Map<XmlElement, number>();

  constructor(fileTitle: string) {
    const overlayName = translateMessage('importing:layerNames.overlay', {
      name: fileTitle,
    });
    this.list = [fileTitle, overlayName].map(name => ({
      name,
      fieldList: new FieldList(),
    }));
  }

  /** Returns the index of the layer that `element` belongs to, adding the layer on first use. */
  getLayerIndex(element: XmlElement): number {
    const container = findLayerDocument(element);
    const name = container ? getChildText(container, 'name') : '';
    if (!container || name === '') {
      return FILE_LAYER_INDEX;
    }
    const index =
      this.indexesByDocument.get(container) ??
      this.list.push({name, fieldList: new FieldList()}) - 1;
    this.indexesByDocument.set(container, index);
    return index;
  }
}
