import type {Steps} from '@/models/steps';

import type {SourceFeature} from '../import/ImportSource';
import type {ReportProblem} from '../import/ProblemLog';
import {reportDamagedGeometry} from '../import/reportDamagedGeometry';
import type {XmlElement} from '../xml/XmlElement';
import type {KmlDocument} from './KmlDocument';
import {listFolderNames} from './KmlDocument';
import {readPlacemarkShape} from './kmlGeometry';
import type {KmlStyles, StyleReference} from './KmlStyles';
import {readStyleReference} from './KmlStyles';

// Some writers put styles after the placemarks, so this many placemarks wait for theirs.
const MAX_WAITING_COUNT = 2000;

interface Placemark {
  element: XmlElement;
  feature: SourceFeature;
  style: StyleReference;
  document: KmlDocument;
}

/** Holds parsed placemarks until their styles are known, and then completes their features. */
export class PlacemarkQueue {
  private readonly placemarks: Placemark[] = [];

  constructor(
    private readonly styles: KmlStyles,
    private readonly reportProblem: ReportProblem,
  ) {}

  /** `feature` is still without its geometry, style and folder. */
  add(
    element: XmlElement,
    feature: SourceFeature,
    document: KmlDocument,
  ): void {
    this.placemarks.push({
      element,
      feature,
      style: readStyleReference(element),
      document,
    });
  }

  /** Removes the placemarks that need not wait any longer. At the end of a document, none does. */
  *takeFeatures(isAtEnd: boolean): Steps<SourceFeature[]> {
    const features: SourceFeature[] = [];
    const readyCount = isAtEnd ? this.placemarks.length : this.countReady();
    for (const {element, feature, style, document} of this.placemarks.splice(
      0,
      readyCount,
    )) {
      try {
        const shape = yield* readPlacemarkShape(element);
        const appearance =
          shape.geometry && this.styles.resolve(style, shape.geometry);
        feature.folderPath = listFolderNames(element.parent, document);
        features.push(Object.assign(feature, shape, appearance));
      } catch (error) {
        reportDamagedGeometry(
          error,
          this.reportProblem,
          feature.name || feature.number,
        );
      }
      yield;
    }
    return features;
  }

  private countReady(): number {
    const {placemarks, styles} = this;
    const waitingIndex = placemarks.findIndex(
      ({style}) => !styles.isDefined(style),
    );
    return waitingIndex < 0
      ? placemarks.length
      : Math.max(waitingIndex, placemarks.length - MAX_WAITING_COUNT);
  }
}
