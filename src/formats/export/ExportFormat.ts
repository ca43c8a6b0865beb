import type {SelectedFeature} from '@/database/features/exportQuery';
import type {LayerStatistics} from '@/database/features/exportStatistics';
import type {FeatureFilter} from '@/database/features/featureFilter';
import type {MessageKey} from '@/locales/MessageKey';
import type {AttributeValue, FieldType} from '@/models/attributeSchema';
import type {CoordinateSystem, HeightUnit} from '@/models/coordinateSystem';
import type {Geometry} from '@/models/geometry';
import type {Layer} from '@/models/layer';
import type {MessageParameters} from '@/models/UserError';
import type {StorageContext} from '@/runtime/AppContext';
import type {FolderNode} from '@/survey/forms/folderTree';

import type {OutputFile} from './OutputFile';
import type {TextFile} from './TextFile';

export interface ExportFeature extends SelectedFeature {
  /** The values of `OBSERVATION_COLUMNS`, for a feature with observations. */
  measurements?: (AttributeValue | undefined)[];
}

export interface ExportColumn {
  name: string;
  type: Exclude<FieldType, 'list'>;
  /** KML and GPX write names and notes, and KML also folders, as elements of their own. */
  role: 'field' | 'name' | 'note' | 'folder' | 'measurement' | 'photos';
  /** Of the longest value as text. */
  maxByteCount: number;
  /** Returns undefined for a missing value. */
  getValue(feature: ExportFeature): AttributeValue | undefined;
}

export interface ExportPhoto {
  sourcePath: string;
  /** Relative to the data file. */
  linkPath: string;
}

/** A layer that has features to export. */
export interface ExportLayer extends LayerStatistics {
  layer: Layer;
  filter: FeatureFilter;
  geometryTypes: Geometry['type'][];
  /** The user's fields come first, so that they keep their names in a clash. */
  columns: ExportColumn[];
  photosByRowId: Map<number, ExportPhoto[]>;
  missingPhotoCount: number;
  heightUnit: HeightUnit;
}

export interface ExportPlan {
  name: string;
  system: CoordinateSystem;
  /** In drawing order. */
  layers: ExportLayer[];
  folders: FolderNode[];
  featureCount: number;
}

export interface ExportJob extends ExportPlan {
  services: StorageContext['services'];
  /** The file to write; for a zipped format, its main file in the directory that is zipped. */
  outputPath: string;
  outputDirectory: string;
  /** For files that are not part of the result. */
  scratchDirectory: string;
  createFile(path: string): OutputFile;
  createTextFile(path: string): TextFile;
  /** Geometries arrive in `system`. Each feature must be read once, since reading drives the progress. */
  readFeatures(
    layer: ExportLayer,
    visitBatch: (features: ExportFeature[]) => Promise<void>,
    folderIds?: FeatureFilter['folderIds'],
  ): Promise<void>;
}

/** Something in a layer that the format cannot hold as it is. */
export interface ExportLoss {
  messageKey: MessageKey;
  parameters?: MessageParameters;
}

export interface ExportFormat {
  /** The same in every language. */
  title: string;
  extension: string;
  /** A zipped format carries photos. */
  zipExtension?: string;
  mimeType: string;
  /** The format's standard allows only WGS84 and metres. */
  isWgs84Only: boolean;
  /** The file does not say which coordinate system it is in. */
  omitsSystem?: boolean;
  /** The format's standard defines heights as above sea level. */
  hasSeaLevelHeights?: boolean;
  keepsVertexTimes?: boolean;
  listLosses(layer: ExportLayer, plan: ExportPlan): ExportLoss[];
  write(job: ExportJob): Promise<void>;
}
