import type {Geometry} from '@/models/geometry';
import {getGeometryClass} from '@/models/geometry';

import type {SourceFeature} from '../import/ImportSource';
import type {XmlElement} from '../xml/XmlElement';
import {findChild, getChildText, listChildren} from '../xml/XmlElement';

const MAX_STYLE_MAP_DEPTH = 4;
const MAX_STROKE_WIDTH = 12;
// KML's default, which means "not coloured".
const WHITE = '#FFFFFF';

interface KmlStyle {
  iconColor?: string;
  lineColor?: string;
  fillColor?: string;
  lineWidth?: number;
}

/** Parses `aabbggrr`. */
export function parseKmlColor(
  text: string,
): {color: string; opacity: number} | null {
  const match = /^#?([0-9A-F]{2})([0-9A-F]{2})([0-9A-F]{2})([0-9A-F]{2})$/.exec(
    text.toUpperCase(),
  );
  if (!match) {
    return null;
  }
  const [, alpha, blue, green, red] = match;
  return {color: `#${red}${green}${blue}`, opacity: parseInt(alpha, 16) / 255};
}

function readVisibleColor(
  subStyle: XmlElement | undefined,
): string | undefined {
  const parsed = subStyle && parseKmlColor(getChildText(subStyle, 'color'));
  return parsed && parsed.opacity > 0 && parsed.color !== WHITE
    ? parsed.color
    : undefined;
}

function readStyle(style: XmlElement): KmlStyle {
  const line = findChild(style, 'LineStyle');
  const polygon = findChild(style, 'PolyStyle');
  const width = Number(getChildText(line, 'width'));
  return {
    iconColor: readVisibleColor(findChild(style, 'IconStyle')),
    lineColor: readVisibleColor(line),
    fillColor:
      getChildText(polygon, 'fill') === '0'
        ? undefined
        : readVisibleColor(polygon),
    lineWidth: width > 0 ? Math.min(width, MAX_STROKE_WIDTH) : undefined,
  };
}

/** What a placemark, or the normal pair of a StyleMap, says about its style. */
export interface StyleReference {
  sharedId: string | null;
  inline: KmlStyle;
}

export function readStyleReference(
  element: XmlElement | undefined,
): StyleReference {
  const styleMap = findChild(element, 'StyleMap');
  if (styleMap) {
    return readStyleMap(styleMap);
  }
  const url = getChildText(element, 'styleUrl');
  const inline = findChild(element, 'Style');
  return {
    sharedId: url === '' ? null : url.slice(url.indexOf('#') + 1),
    inline: inline ? readStyle(inline) : {},
  };
}

function readStyleMap(styleMap: XmlElement): StyleReference {
  return readStyleReference(
    listChildren(styleMap, 'Pair').find(
      pair => getChildText(pair, 'key') !== 'highlight',
    ),
  );
}

/** The shared styles of a KML file, reduced to the one colour and width that a feature has. */
export class KmlStyles {
  private readonly referencesById = new Map<string, StyleReference>();

  /** `element` is a Style or a StyleMap. Google Earth on the web puts the ID on a wrapping CascadingStyle. */
  add(element: XmlElement): void {
    const id =
      element.attributes.id ?? element.parent?.attributes['kml:id'] ?? '';
    this.referencesById.set(
      id,
      element.name === 'StyleMap'
        ? readStyleMap(element)
        : {sharedId: null, inline: readStyle(element)},
    );
  }

  isDefined(reference: StyleReference): boolean {
    return this.listCascade(reference).at(-1)?.sharedId === null;
  }

  resolve(
    reference: StyleReference,
    geometry: Geometry,
  ): Pick<SourceFeature, 'color' | 'strokeWidth'> {
    const cascade = this.listCascade(reference);
    const find = <Key extends keyof KmlStyle>(key: Key) =>
      cascade.find(({inline}) => inline[key] !== undefined)?.inline[key];
    switch (getGeometryClass(geometry)) {
      case 'point':
        return {color: find('iconColor')};
      case 'line':
        return {color: find('lineColor'), strokeWidth: find('lineWidth')};
      case 'polygon':
        return {
          color: find('fillColor') ?? find('lineColor'),
          strokeWidth: find('lineWidth'),
        };
    }
  }

  /** Most specific first. */
  private listCascade(reference: StyleReference): StyleReference[] {
    const cascade: StyleReference[] = [];
    let next: StyleReference | undefined = reference;
    while (next && cascade.length <= MAX_STYLE_MAP_DEPTH) {
      cascade.push(next);
      next =
        next.sharedId === null
          ? undefined
          : this.referencesById.get(next.sharedId);
    }
    return cascade;
  }
}
