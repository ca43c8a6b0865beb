import {WGS84} from '@/geodesy/systemProperties';
import {translateMessage} from '@/locales/translateMessage';
import type {Position} from '@/models/geometry';

import type {FieldValues} from '../import/FieldList';
import {FieldList, parseNumberOrKeep} from '../import/FieldList';
import type {
  ReaderOptions,
  SourceContext,
  SourceFeature,
  SourceLayer,
  SourceReader,
} from '../import/ImportSource';
import {getFileTitle} from '../import/InputFiles';
import {parseTrackTime, TrackBuilder} from '../import/TrackBuilder';
import type {XmlElement} from '../xml/XmlElement';
import {findChild, getChildText} from '../xml/XmlElement';
import {readXmlEncoding, XmlFileReader} from '../xml/XmlFileReader';

const LAYER_KEYS = ['waypoints', 'routes', 'tracks'] as const;
const NUMERIC_ELEMENTS = new Set([
  'ageofdgpsdata',
  'course',
  'dgpsid',
  'geoidheight',
  'hdop',
  'magvar',
  'number',
  'pdop',
  'sat',
  'speed',
  'vdop',
]);
const NON_FIELD_ELEMENTS = new Set(['name', 'desc', 'ele']);
const VERTEX_ELEMENTS = new Set(['ele', 'time']);

function parseCoordinate(text = ''): number {
  // `Number` takes empty text for 0, and knows no decimal comma.
  return (
    Number(text) || (text.trim() === '' ? NaN : Number(text.replace(',', '.')))
  );
}

function readPosition(point: XmlElement): Position | null {
  const lon = parseCoordinate(point.attributes.lon);
  const lat = parseCoordinate(point.attributes.lat);
  const heightM = parseCoordinate(findChild(point, 'ele')?.text);
  if (Number.isNaN(lon) || Number.isNaN(lat)) {
    return null;
  }
  return Number.isNaN(heightM) ? [lon, lat] : [lon, lat, heightM];
}

function readLineColor(element: XmlElement): string | undefined {
  const extensions = findChild(element, 'extensions');
  const color =
    extensions && getChildText(findChild(extensions, 'line'), 'color');
  return color && /^[0-9a-f]{6}$/i.test(color)
    ? `#${color.toUpperCase()}`
    : undefined;
}

/** Every element without children becomes a field, those of any extension included. */
function collectValues(
  element: XmlElement,
  fieldList: FieldList,
  values: FieldValues,
): void {
  const text = element.text.trim();
  if (element.attributes.href !== undefined) {
    fieldList.setValue(values, 'link', element.attributes.href);
  } else if (element.children.length > 0) {
    element.children.forEach(child => collectValues(child, fieldList, values));
  } else if (text !== '') {
    const name = element.attributes.name ?? element.name;
    fieldList.setValue(
      values,
      name,
      element.attributes.name === undefined && NUMERIC_ELEMENTS.has(name)
        ? parseNumberOrKeep(text)
        : text,
    );
  }
}

export async function openGpxReader(
  {storage, file}: SourceContext,
  {choices, reportProblem}: ReaderOptions,
): Promise<SourceReader> {
  const {files} = storage.services;
  const layers: SourceLayer[] = LAYER_KEYS.map(key => ({
    name: translateMessage(`importing:layerNames.${key}`, {
      name: getFileTitle(file),
    }),
    fieldList: new FieldList(),
  }));
  const features: SourceFeature[] = [];
  const unstoredNames = new Set<string>();
  let featureCount = 0;
  let pointCount = 0;
  let track = new TrackBuilder();

  function addFeature(
    element: XmlElement,
    layerKey: (typeof LAYER_KEYS)[number],
    {
      geometry,
      kind,
      vertexTimes,
    }: Pick<SourceFeature, 'geometry' | 'kind' | 'vertexTimes'>,
  ): void {
    const layerIndex = LAYER_KEYS.indexOf(layerKey);
    const values: FieldValues = [];
    for (const child of element.children) {
      if (!NON_FIELD_ELEMENTS.has(child.name)) {
        collectValues(child, layers[layerIndex].fieldList, values);
      }
    }
    features.push({
      layerIndex,
      number: ++featureCount,
      name: getChildText(element, 'name'),
      note: getChildText(element, 'desc'),
      color: readLineColor(element),
      values,
      geometry,
      kind,
      vertexTimes,
    });
  }

  function reportUnstoredDetails({children}: XmlElement): void {
    for (const child of children) {
      if (child.children.length > 0) {
        reportUnstoredDetails(child);
      } else if (
        !VERTEX_ELEMENTS.has(child.name) &&
        !unstoredNames.has(child.name)
      ) {
        unstoredNames.add(child.name);
        reportProblem('unstoredDetail', child.name);
      }
    }
  }

  function addPoint(element: XmlElement): void {
    const position = readPosition(element);
    pointCount++;
    if (!position) {
      reportProblem('badPoint', getChildText(element, 'name') || pointCount);
    } else if (element.name === 'wpt') {
      addFeature(element, 'waypoints', {
        geometry: {type: 'Point', coordinates: position},
      });
    } else {
      track.addVertex(position, parseTrackTime(getChildText(element, 'time')));
      reportUnstoredDetails(element);
    }
  }

  function consumeElement(element: XmlElement): boolean {
    switch (element.name) {
      case 'wpt':
      case 'rtept':
      case 'trkpt':
        addPoint(element);
        return true;
      case 'trkseg':
        track.endSegment();
        return true;
      case 'rte':
        addFeature(element, 'routes', {kind: 'route', ...track.build()});
        track = new TrackBuilder();
        return true;
      case 'trk':
        addFeature(element, 'tracks', {kind: 'track', ...track.build()});
        track = new TrackBuilder();
        return true;
      default:
        return false;
    }
  }

  const encoding = choices.encoding ?? (await readXmlEncoding(files, file));
  const xml = new XmlFileReader(files, file, encoding, consumeElement);
  return {
    layers,
    system: WGS84,
    isSystemFixed: true,
    encoding,
    heightReference: 'seaLevel',
    async readBatch() {
      await xml.parseChunk();
      return {
        features: features.splice(0),
        fraction: xml.fraction,
        isLast: xml.isAtEnd,
      };
    },
  };
}
