import {UserError} from '@/models/UserError';

import type {WmsCapabilities, WmsLayer} from './capabilities';
import {PROJECTIONS_BY_CRS} from './capabilities';
import type {LayerDrawing} from './layerDrawing';
import {chooseFormat, createCrsProblem} from './layerDrawing';
import {resolveEndpoint} from './serverAddresses';

const WMS_MAX_ZOOM = 21;

/** Returns how to draw the layer, or why it cannot be drawn. */
export function planWmsDrawing(
  {version, getMapUrl, formats}: WmsCapabilities,
  {name, crsGroups}: WmsLayer,
  enteredUrl: string,
): LayerDrawing | UserError {
  const format = chooseFormat(formats);
  if (!format) {
    return new UserError('baseMaps:server.unsupportedFormat');
  }
  for (const [crs, projection] of PROJECTIONS_BY_CRS) {
    if (crsGroups.some(group => group.has(crs))) {
      const url = resolveEndpoint(getMapUrl, enteredUrl);
      return {
        definition: {
          type: 'wms',
          url,
          version,
          layerName: name,
          format,
          crs,
          projection,
        },
        minZoom: 0,
        maxZoom: WMS_MAX_ZOOM,
      };
    }
  }
  return createCrsProblem(crsGroups.flatMap(group => [...group]));
}
