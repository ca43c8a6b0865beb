import type {Bounds} from '@/models/geometry';
import {createTimeSlicer} from '@/models/task';
import type {UserError} from '@/models/UserError';

import type {Capabilities} from './capabilities';
import type {LayerDrawing} from './layerDrawing';
import {planWmsDrawing} from './planWmsDrawing';
import {planWmtsDrawing} from './planWmtsDrawing';

export interface ServerLayer {
  name: string;
  title: string;
  attribution: string;
  bounds: Bounds | null;
  /** How to draw the layer, or why it cannot be drawn. */
  drawing: LayerDrawing | UserError;
}

/** Works out the requests for each layer. A server can list thousands, so this yields to the event loop. */
export async function listServerLayers(
  capabilities: Capabilities,
  enteredUrl: string,
  signal?: AbortSignal,
): Promise<ServerLayer[]> {
  const slicer = createTimeSlicer(signal);
  const layers: ServerLayer[] = [];
  for (const [index, {name, title, bounds}] of capabilities.layers.entries()) {
    const details =
      capabilities.service === 'WMS'
        ? {
            attribution: capabilities.layers[index].attribution,
            drawing: planWmsDrawing(
              capabilities,
              capabilities.layers[index],
              enteredUrl,
            ),
          }
        : {
            attribution: capabilities.attribution,
            drawing: planWmtsDrawing(
              capabilities,
              capabilities.layers[index],
              enteredUrl,
            ),
          };
    layers.push({name, title, bounds, ...details});
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
  }
  return layers;
}
