import {useState} from 'react';
import {z} from 'zod';

import type {Setting} from '@/database/settings';
import type {ExportFormatName} from '@/formats/export/exportFormats';
import {EXPORT_FORMAT_NAMES} from '@/formats/export/exportFormats';
import {isSameGrid, WGS84} from '@/geodesy/systemProperties';
import {getUtmSystem, getUtmZone} from '@/geodesy/utm';
import {useProjectCenter} from '@/hooks/useProjectCenter';
import {useSetting} from '@/hooks/useSetting';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

import type {ExportSources} from './useExportSources';

const FORMAT_SETTING: Setting<ExportFormatName> = {
  name: 'exportFormat',
  schema: z.enum(EXPORT_FORMAT_NAMES),
  defaultValue: 'shapefile',
};

export interface FileChoice {
  /** The format of the previous export, at first. */
  format: ExportFormatName;
  setFormat: (format: ExportFormatName) => void;
  /** WGS84, the project's grid, the systems that layers came in, and one picked from the catalogue. */
  systems: CoordinateSystem[];
  system: CoordinateSystem;
  setSystem: (system: CoordinateSystem) => void;
  projectCenter: Position | null;
}

export function useFileChoice({project, layers}: ExportSources): FileChoice {
  const {value: format, setValue: setFormat} = useSetting(FORMAT_SETTING);
  const [chosenSystem, setSystem] = useState<CoordinateSystem | null>(null);
  const projectCenter = useProjectCenter(project.id);
  const {crsDisplay} = project;
  const projectGrid =
    crsDisplay.format === 'grid'
      ? crsDisplay.system
      : projectCenter && getUtmSystem(getUtmZone(projectCenter));
  const systems = [
    WGS84,
    projectGrid,
    ...layers.map(layer => layer.sourceSystem),
    chosenSystem,
  ]
    .filter(system => system !== null)
    .filter(
      (system, index, all) =>
        all.findIndex(other => isSameGrid(other, system)) === index,
    );
  // CAD programs cannot work in degrees.
  const system =
    chosenSystem ?? (format === 'dxf' ? projectGrid : null) ?? WGS84;
  return {
    format,
    setFormat,
    systems,
    system: systems.find(other => isSameGrid(other, system)) ?? system,
    setSystem,
    projectCenter,
  };
}
