import {describeDatumShift} from '@/geodesy/describeDatumShift';
import {WGS84} from '@/geodesy/systemProperties';
import {translateMessage} from '@/locales/translateMessage';

import type {
  ExportFormat,
  ExportLayer,
  ExportLoss,
  ExportPlan,
} from './ExportFormat';
import type {ExportFormatName} from './exportFormats';
import {EXPORT_FORMATS} from './exportFormats';
import {reportCount, reportIf} from './losses';
import {listPhotos} from './planExport';

interface LossDescription {
  /** Translated. */
  message: string;
  /** Absent if it concerns the whole file. */
  layerNames?: string[];
}

function listLayerLosses(
  layer: ExportLayer,
  plan: ExportPlan,
  format: ExportFormat,
): ExportLoss[] {
  const isEllipsoidal =
    layer.heightFeatureCount > 0 &&
    layer.layer.heightReference === 'ellipsoidal';
  return [
    ...format.listLosses(layer, plan),
    ...(format.zipExtension
      ? reportCount(layer.missingPhotoCount, 'exporting:losses.missingPhotos')
      : reportCount(listPhotos(layer).length, 'exporting:losses.photos')),
    ...reportIf(
      layer.timedCount > 0 && !format.keepsVertexTimes,
      'exporting:losses.vertexTimes',
    ),
    ...reportIf(
      isEllipsoidal && format.hasSeaLevelHeights === true,
      'exporting:losses.seaLevelHeights',
    ),
  ];
}

/** Returns what the format cannot hold as it is. */
export function describeExportLosses(
  plan: ExportPlan,
  formatName: ExportFormatName,
): LossDescription[] {
  const format = EXPORT_FORMATS[formatName];
  const layerNamesByMessage = new Map<string, string[]>();
  for (const layer of plan.layers) {
    for (const {messageKey, parameters} of listLayerLosses(
      layer,
      plan,
      format,
    )) {
      const message = translateMessage(messageKey, parameters);
      layerNamesByMessage.set(message, [
        ...(layerNamesByMessage.get(message) ?? []),
        layer.layer.name,
      ]);
    }
  }
  const shift = describeDatumShift(plan.system);
  const isSystemLost = format.omitsSystem && plan.system.code !== WGS84.code;
  return [
    ...[...layerNamesByMessage].map(([message, layerNames]) => ({
      message,
      layerNames,
    })),
    ...(isSystemLost
      ? [
          {
            message: translateMessage('exporting:losses.system', {
              name: plan.system.name,
            }),
          },
        ]
      : []),
    ...(shift.isKnown ? [] : [{message: shift.accuracy}]),
  ];
}
