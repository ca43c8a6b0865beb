import type {SkCanvas} from '@shopify/react-native-skia';
import RBush from 'rbush';

import type {Point, Viewport} from '../camera';
import {convertWorldToScreen, getNearestCopy} from '../camera';
import type {Marker} from './markers';
import {getMarkerSprite} from './markers';
import type {Painter, Sprite} from './Painter';

const LABEL_PADDING_PT = 2;
/** Markers may overlap at their edges; only this fraction of each must stay clear. */
const MARKER_CORE_FRACTION = 0.7;

/** A marker, a label or both, at a point in world coordinates. Symbols stay upright and keep their size. */
export interface MapSymbol extends Point {
  marker?: Marker;
  label?: string;
}

function getSpriteBox({x, y}: Point, width: number, height: number) {
  return {
    minX: x - width / 2,
    minY: y - height / 2,
    maxX: x + width / 2,
    maxY: y + height / 2,
  };
}

function drawSprite(canvas: SkCanvas, {picture}: Sprite, {x, y}: Point): void {
  canvas.save();
  canvas.translate(x, y);
  canvas.drawPicture(picture);
  canvas.restore();
}

/** Draws the symbols of one scene so that no label overlaps a marker or another label. */
export class SymbolPlacer {
  private readonly occupied = new RBush<ReturnType<typeof getSpriteBox>>();
  private readonly labelGroups: {
    text: string;
    anchor: Point;
    markerSize: number;
  }[][] = [];

  constructor(
    private readonly canvas: SkCanvas,
    private readonly painter: Painter,
    private readonly viewport: Viewport,
    private readonly marginPt: number,
  ) {}

  /** Draws the markers now and keeps the labels for `drawLabels`. With `shrinksOverlaps`, a crowded marker becomes a small dot. */
  drawMarkers(symbols: MapSymbol[], shrinksOverlaps: boolean): void {
    const groupMarkers = new RBush<ReturnType<typeof getSpriteBox>>();
    const fullMarkers: {marker: Marker; anchor: Point}[] = [];
    const labels = [];
    for (const symbol of symbols) {
      const anchor = convertWorldToScreen(
        this.viewport,
        getNearestCopy(this.viewport, symbol),
      );
      const {marker, label} = symbol;
      if (!this.isNearScreen(anchor)) {
        continue;
      }
      const markerSize = marker
        ? getMarkerSprite(this.painter, marker).width
        : 0;
      if (marker) {
        const coreSize = markerSize * MARKER_CORE_FRACTION;
        const core = getSpriteBox(anchor, coreSize, coreSize);
        if (shrinksOverlaps && groupMarkers.collides(core)) {
          drawSprite(
            this.canvas,
            getMarkerSprite(this.painter, {kind: 'small', color: marker.color}),
            anchor,
          );
          continue;
        }
        groupMarkers.insert(core);
        fullMarkers.push({marker, anchor});
      }
      if (label) {
        labels.push({text: label, anchor, markerSize});
      }
    }
    fullMarkers.forEach(({marker, anchor}) =>
      drawSprite(this.canvas, getMarkerSprite(this.painter, marker), anchor),
    );
    this.occupied.load(groupMarkers.all());
    this.labelGroups.unshift(labels);
  }

  /** The symbols that were drawn last, and so are on top, have the first choice. */
  drawLabels(): void {
    for (const {text, anchor, markerSize} of this.labelGroups.flat()) {
      const sprite = this.painter.getLabel(text);
      const width = sprite.width + 2 * LABEL_PADDING_PT;
      const height = sprite.height + LABEL_PADDING_PT;
      const {x, y} = anchor;
      const candidates =
        markerSize === 0
          ? [anchor, {x, y: y + height}, {x, y: y - height}]
          : [
              {x, y: y + (markerSize + height) / 2},
              {x, y: y - (markerSize + height) / 2},
              {x: x + (markerSize + width) / 2, y},
              {x: x - (markerSize + width) / 2, y},
            ];
      const center = candidates.find(
        candidate =>
          !this.occupied.collides(getSpriteBox(candidate, width, height)),
      );
      if (center) {
        this.occupied.insert(getSpriteBox(center, width, height));
        drawSprite(this.canvas, sprite, center);
      }
    }
  }

  private isNearScreen({x, y}: Point): boolean {
    const {width, height} = this.viewport;
    return (
      x > -this.marginPt &&
      y > -this.marginPt &&
      x < width + this.marginPt &&
      y < height + this.marginPt
    );
  }
}
