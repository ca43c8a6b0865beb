import {createNodeGraphics} from '../../node/nodeGraphics';
import type {TileJob} from './loadMapTile';
import {renderMapTile} from './renderMapTile';

// The entry point of the process that `loadMapTile` forks. It ends with its parent.
process.on('message', async ({styleName, tile}: TileJob) => {
  const skia = await createNodeGraphics().loadSkia();
  process.send?.(renderMapTile(skia, styleName, tile));
});
