import type {AppDatabase} from '@/database/AppDatabase';
import type {Viewport} from '@/map/camera';
import {MapRenderer} from '@/map/rendering/MapRenderer';
import type {Painter} from '@/map/rendering/Painter';
import type {Layer} from '@/models/layer';

import {NO_TILES} from './mapImages';

/** The map's renderer without React or a GPU. It counts the renderer's scenes and SQL statements. */
export class HeadlessMap {
  readonly renderer: MapRenderer;
  sceneCount = 0;
  statementCount = 0;
  private notifyComplete = () => {};

  constructor(
    database: AppDatabase,
    painter: Painter,
    pixelRatio: number,
    tiles = NO_TILES,
  ) {
    this.renderer = new MapRenderer({
      sql: {
        execute: (statement, parameters) => {
          this.statementCount++;
          return database.execute(statement, parameters);
        },
      },
      painter,
      pixelRatio,
      tiles,
      onScene: picture => {
        picture.dispose();
        this.sceneCount++;
        if (this.renderer.hasAllLayers()) {
          this.notifyComplete();
        }
      },
      onError: error => {
        throw error;
      },
    });
    database.subscribe(changes => this.renderer.invalidate(changes));
  }

  showLayers(layers: Layer[]): void {
    this.renderer.setContent({
      baseMap: null,
      layers: layers.map(layer => ({
        opacity: 1,
        request: {layer, hiddenFolderIds: [], hiddenRowId: null},
      })),
    });
  }

  /** Resolves at the next scene that holds every layer. */
  moveTo(viewport: Viewport): Promise<void> {
    return new Promise(resolve => {
      this.notifyComplete = resolve;
      this.renderer.setViewport(viewport, true);
    });
  }
}
