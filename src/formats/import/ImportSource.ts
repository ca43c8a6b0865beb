import type {
  CoordinateSystem,
  HeightReference,
  HeightUnit,
} from '@/models/coordinateSystem';
import type {FeatureKind} from '@/models/feature';
import type {Bounds, Geometry, GeometryClass} from '@/models/geometry';
import type {TimeSlicer} from '@/models/task';
import type {StorageContext} from '@/runtime/AppContext';
import type {GroundOverlayImage} from '@/tiles/overlays/createGroundOverlay';

import type {AxisOrder, ColumnMapping, CsvLayout} from '../csv/CsvLayout';
import type {FieldList, FieldValues} from './FieldList';
import type {InputFile, InputFiles} from './InputFiles';
import type {ReportProblem} from './ProblemLog';

export type SourceFormat =
  'shapefile' | 'kml' | 'gpx' | 'csv' | 'geojson' | 'geopackage' | 'mbtiles';

/** What the user set in the preview. A missing choice means the proposal. */
export interface SourceChoices {
  system?: CoordinateSystem;
  encoding?: string;
  heightUnit?: HeightUnit;
  heightReference?: HeightReference;
  delimiter?: string;
  /** Replaces roles of the proposal. `x` and `y` are set together. */
  columns?: Partial<ColumnMapping>;
  axisOrder?: AxisOrder;
}

export interface SourceFeature {
  /** An index into `SourceReader.layers`. */
  layerIndex: number;
  /** Its row, record or ordinal number in the file, from 1. */
  number: number;
  /** In the file's coordinate system and height unit. */
  geometry: Geometry | null;
  values: FieldValues;
  name?: string;
  note?: string;
  kind?: FeatureKind;
  color?: string;
  strokeWidth?: number;
  folderPath?: string[];
  vertexTimes?: (number | null)[];
  photoReferences?: string[];
}

export type SourceRaster = {layerIndex: number; bounds: Bounds | null} & (
  {type: 'overlay'; image: GroundOverlayImage} | {type: 'mbtiles'; path: string}
);

export interface SourceBatch {
  features: SourceFeature[];
  rasters?: SourceRaster[];
  /** The part of the source read so far, from 0 to 1. */
  fraction: number;
  isLast: boolean;
}

export interface SourceLayer {
  name: string;
  fieldList: FieldList;
  /** Set where a header states it. Such a layer is imported even when it is empty. */
  declared?: {featureCount: number; geometryClass: GeometryClass | null};
}

export interface SourceReader {
  layers: SourceLayer[];
  /** What the file declares or implies; null if the user has to be asked. */
  system: CoordinateSystem | null;
  /** True where the format allows no other system. */
  isSystemFixed?: boolean;
  /** Null where the format leaves no choice. */
  encoding: string | null;
  /** Set where the file says what its heights are measured from. */
  heightReference?: HeightReference;
  heightUnit?: HeightUnit;
  csvLayout?: CsvLayout;
  readBatch(): Promise<SourceBatch>;
}

export interface ReaderOptions {
  choices: SourceChoices;
  reportProblem: ReportProblem;
  /** True for the preview, which must not wait for a pass over the whole file. */
  isSample: boolean;
  /** Shared with the caller, so that reading and storing do not each take a slice of their own. */
  slicer: TimeSlicer;
}

/** A file, or a table of a GeoPackage: data with one coordinate system and one encoding. */
export interface ImportSource {
  name: string;
  format: SourceFormat;
  file: InputFile;
  /** The files that arrived with `file`, where its sidecars and photos are looked up. */
  siblings: InputFiles;
  openReader(options: ReaderOptions): Promise<SourceReader>;
}

/** What a format needs to list the sources in a file. */
export interface SourceContext {
  storage: StorageContext;
  file: InputFile;
  siblings: InputFiles;
  /** Temporary, and removed with the import session. */
  workDirectory: string;
}
