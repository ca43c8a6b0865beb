import {WGS84} from '@/geodesy/systemProperties';
import type {HeightReference} from '@/models/coordinateSystem';
import {getExtension} from '@/models/filePath';
import {runStepsInSlices} from '@/models/steps';

import type {
  ReaderOptions,
  SourceBatch,
  SourceContext,
  SourceFeature,
  SourceLayer,
  SourceRaster,
  SourceReader,
} from '../import/ImportSource';
import type {InputFile} from '../import/InputFiles';
import {reportDamagedGeometry} from '../import/reportDamagedGeometry';
import type {XmlElement} from '../xml/XmlElement';
import {findChild, getChildText} from '../xml/XmlElement';
import {readXmlEncoding, XmlFileReader} from '../xml/XmlFileReader';
import type {KmlSchemas} from './kmlAttributes';
import {addSchema, readPlacemarkValues} from './kmlAttributes';
import type {KmlDocument} from './KmlDocument';
import {listFolderNames} from './KmlDocument';
import {KmlLayers, OVERLAY_LAYER_INDEX} from './KmlLayers';
import {findMinLodPixels, readGroundOverlay} from './kmlOverlays';
import {KmlStyles} from './KmlStyles';
import {inlineMarkup, parseDescription} from './parseDescription';
import {PlacemarkQueue} from './PlacemarkQueue';

/** Reads `context.file`, then the `otherDocuments` of the same KMZ, each once. No link is ever fetched. */
export class KmlReader implements SourceReader {
  readonly system = WGS84;
  readonly isSystemFixed = true;
  readonly layers: SourceLayer[];
  encoding: string | null = null;
  heightReference: HeightReference = 'seaLevel';

  private readonly styles = new KmlStyles();
  private readonly schemas: KmlSchemas = new Map();
  private readonly kmlLayers: KmlLayers;
  private readonly queue: KmlDocument[];
  /** Documents of the same KMZ that no link has reached yet. They are read last. */
  private readonly unlinkedFiles: Set<InputFile>;
  private readonly placemarks: PlacemarkQueue;
  private readonly rasters: SourceRaster[] = [];
  private readonly documentCount: number;
  private xml: XmlFileReader | null = null;
  private placemarkCount = 0;

  constructor(
    private readonly context: SourceContext,
    private readonly options: ReaderOptions,
    name: string,
    otherDocuments: InputFile[],
  ) {
    this.kmlLayers = new KmlLayers(name);
    this.layers = this.kmlLayers.list;
    this.placemarks = new PlacemarkQueue(this.styles, options.reportProblem);
    this.queue = [{file: context.file}];
    this.unlinkedFiles = new Set(otherDocuments);
    this.documentCount = otherDocuments.length + 1;
  }

  async readBatch(): Promise<SourceBatch> {
    const xml =
      this.xml && !this.xml.isAtEnd ? this.xml : await this.openNextDocument();
    await xml.parseChunk();
    const features = await runStepsInSlices(
      this.placemarks.takeFeatures(xml.isAtEnd),
      this.options.slicer,
    );
    const unreadCount =
      this.queue.length + this.unlinkedFiles.size + 1 - xml.fraction;
    return {
      features,
      rasters: this.rasters.splice(0),
      fraction: 1 - unreadCount / this.documentCount,
      isLast: unreadCount === 0,
    };
  }

  private async openNextDocument(): Promise<XmlFileReader> {
    const {files} = this.context.storage.services;
    const document = this.queue.shift() ?? {file: [...this.unlinkedFiles][0]};
    this.unlinkedFiles.delete(document.file);
    const encoding =
      this.options.choices.encoding ??
      (await readXmlEncoding(files, document.file));
    this.encoding ??= encoding;
    this.xml = new XmlFileReader(files, document.file, encoding, element =>
      this.consumeElement(element, document),
    );
    return this.xml;
  }

  private consumeElement(element: XmlElement, document: KmlDocument): boolean {
    const parentName = element.parent?.name;
    if (inlineMarkup(element)) {
      return true;
    }
    switch (element.name) {
      case 'Placemark':
        if (parentName !== 'MultiGeometry') {
          this.addPlacemark(element, document);
        }
        return true;
      case 'Style':
      case 'StyleMap':
        if (element.attributes.id || parentName === 'CascadingStyle') {
          this.styles.add(element);
        }
        return parentName === 'Document' || parentName === 'Folder';
      case 'Schema':
        addSchema(
          element,
          this.schemas,
          this.layers[this.kmlLayers.getLayerIndex(element)].fieldList,
        );
        return true;
      case 'GroundOverlay':
        this.addOverlay(element, document);
        return true;
      case 'NetworkLink':
        this.followLink(element, document);
        return true;
      case 'Icon':
        if (
          parentName === 'IconStyle' &&
          getChildText(element, 'href') !== ''
        ) {
          this.options.reportProblem('unstoredDetail', 'Icon');
        }
        return false;
      case 'altitudeMode':
        if (element.text.includes('relative')) {
          this.heightReference = 'unknown';
        }
        return true;
      case 'ScreenOverlay':
      case 'PhotoOverlay':
      case 'Tour':
        this.options.reportProblem(
          'unsupportedItem',
          getChildText(element, 'name') || element.name,
        );
        return true;
      default:
        return element.name === 'Folder' || element.name === 'Document';
    }
  }

  private addPlacemark(element: XmlElement, document: KmlDocument): void {
    const layerIndex = this.kmlLayers.getLayerIndex(element);
    const {fieldList} = this.layers[layerIndex];
    const {note, photoReferences} = parseDescription(
      getChildText(element, 'description'),
    );
    const feature: SourceFeature = {
      layerIndex,
      number: ++this.placemarkCount,
      geometry: null,
      values: readPlacemarkValues(element, this.schemas, fieldList),
      name: getChildText(element, 'name'),
      note,
      photoReferences,
    };
    this.placemarks.add(element, feature, document);
  }

  private addOverlay(element: XmlElement, {file, link}: KmlDocument): void {
    const href = getChildText(findChild(element, 'Icon'), 'href');
    const image = this.context.siblings.resolve(file, href);
    if (!image) {
      this.options.reportProblem('missingOverlay', href);
      return;
    }
    try {
      const overlay = readGroundOverlay(
        element,
        image.path,
        link?.minLodPixels ?? null,
      );
      this.rasters.push({
        layerIndex: OVERLAY_LAYER_INDEX,
        type: 'overlay',
        ...overlay,
      });
    } catch (error) {
      reportDamagedGeometry(error, this.options.reportProblem, href);
    }
  }

  private followLink(element: XmlElement, document: KmlDocument): void {
    const href = getChildText(
      findChild(element, 'Link') ?? findChild(element, 'Url'),
      'href',
    );
    const file = this.context.siblings.resolve(document.file, href);
    if (!file || !['kml', 'kmz'].includes(getExtension(file.name))) {
      this.options.reportProblem('missingLink', href);
    } else if (this.unlinkedFiles.delete(file)) {
      const folderPath = listFolderNames(element, document);
      this.queue.push({
        file,
        link: {folderPath, minLodPixels: findMinLodPixels(element)},
      });
    }
  }
}
