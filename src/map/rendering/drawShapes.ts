import type {SkCanvas} from '@shopify/react-native-skia';

import {colors} from '@/constants/theme';
import {encodePartRecords} from '@/models/encodePartRecords';
import type {Geometry} from '@/models/geometry';
import {listGeometryParts} from '@/models/geometry';
import type {PartRecord} from '@/models/partRecord';
import {PART_CLASSES} from '@/models/partRecord';
import {runSteps} from '@/models/steps';

import type {Viewport} from '../camera';
import {getNearestCopy, projectPosition} from '../camera';
import type {MapShape, MapShapeStyle} from '../types';
import type {OutlinePaints} from './drawRings';
import {
  createPath,
  drawRings,
  getHaloOptions,
  OUTLINE_PASSES,
} from './drawRings';
import type {Frame} from './frame';
import {convertFrameToWorld, drawInFrame, listWorldCopies} from './frame';
import {findLabelAnchor} from './labelAnchors';
import type {Marker} from './markers';
import {getPointMarker} from './markers';
import type {Painter} from './Painter';
import type {Ring} from './RecordProjector';
import {RecordProjector} from './RecordProjector';
import type {MapSymbol} from './SymbolPlacer';

const DEFAULT_WIDTH_PT = 3;
const TOLERANCE = {distancePt: 0.75, areaPt2: 0.1};
const SELECTION_COLOR = '#FFD21F';
const SELECTION_RADIUS_PT = 20;

const recordsByGeometry = new WeakMap<Geometry, PartRecord[]>();

/** Returns the lines and polygons of `geometry` that reach into the frame. */
export function projectGeometry(
  geometry: Geometry,
  frame: Frame,
): {rings: Ring[]; isPolygon: boolean}[] {
  const records =
    recordsByGeometry.get(geometry) ?? runSteps(encodePartRecords(geometry));
  recordsByGeometry.set(geometry, records);
  return listWorldCopies(frame).flatMap(worldCopy => {
    const projector = new RecordProjector(worldCopy, TOLERANCE);
    return records.flatMap(({words, box}) => {
      const partClass = PART_CLASSES[words[1]];
      if (partClass === 'point' || !projector.intersects(box)) {
        return [];
      }
      const isPolygon = partClass === 'polygon';
      const rings = isPolygon
        ? projector.projectPolygon(words, 0)
        : projector.projectLine(words, 0);
      return rings.length > 0 ? {rings, isPolygon} : [];
    });
  });
}

function listShapePaints(
  style: MapShapeStyle,
  isPolygon: boolean,
): OutlinePaints {
  const {
    color,
    width = DEFAULT_WIDTH_PT,
    isDashed = false,
    hasHalo = !isDashed,
    fillOpacity = 0,
  } = style;
  return {
    fill: isPolygon && fillOpacity > 0 ? {color, opacity: fillOpacity} : null,
    halo: width > 0 && hasHalo ? getHaloOptions(width) : null,
    stroke: width > 0 ? {color, width, isDashed} : null,
  };
}

function getShapeMarker({
  marker,
  color,
  icon,
}: MapShapeStyle): Marker | undefined {
  if (marker === 'none') {
    return undefined;
  }
  return marker === 'vertex'
    ? {kind: 'vertex', color}
    : getPointMarker(color, icon);
}

function listShapeMarkers({geometry, style}: MapShape): MapSymbol[] {
  const {points, lines, polygons} = listGeometryParts(geometry);
  const vertices = style.showsVertices
    ? [...lines.flat(), ...polygons.flat(2)]
    : [];
  return [
    ...points.map(point => ({
      ...projectPosition(point),
      marker: getShapeMarker(style),
      label: style.label,
    })),
    ...vertices.map(vertex => ({
      ...projectPosition(vertex),
      marker: getShapeMarker({...style, marker: 'vertex'}),
    })),
  ];
}

/** Draws the shapes' lines and polygons, and returns their markers and labels. */
export function drawShapes(
  canvas: SkCanvas,
  painter: Painter,
  viewport: Viewport,
  frame: Frame,
  shapes: MapShape[],
): MapSymbol[] {
  const labels: MapSymbol[] = [];
  const outlines = shapes.flatMap(({geometry, style}) =>
    projectGeometry(geometry, frame).map(({rings, isPolygon}, index) => {
      if (style.label && index === 0) {
        labels.push({
          ...convertFrameToWorld(frame, findLabelAnchor(rings, isPolygon)),
          label: style.label,
        });
      }
      return {
        path: createPath(painter.skia, rings, isPolygon),
        paints: listShapePaints(style, isPolygon),
      };
    }),
  );
  drawInFrame(canvas, viewport, frame, () => {
    for (const pass of OUTLINE_PASSES) {
      for (const {path, paints} of outlines) {
        if (paints[pass]) {
          canvas.drawPath(path, painter.getPaint(paints[pass]));
        }
      }
    }
  });
  outlines.forEach(({path}) => path.dispose());
  return [...shapes.flatMap(listShapeMarkers), ...labels];
}

/** Outlines the selected feature in yellow with a dark edge, which shows on any base map and layer colour. */
export function drawSelection(
  canvas: SkCanvas,
  painter: Painter,
  viewport: Viewport,
  frame: Frame,
  geometry: Geometry,
): void {
  const strokes = [
    {color: colors.ink, width: 5.5},
    {color: SELECTION_COLOR, width: 3.5},
  ];
  drawInFrame(canvas, viewport, frame, () => {
    for (const {rings, isPolygon} of projectGeometry(geometry, frame)) {
      drawRings(
        canvas,
        painter,
        rings,
        isPolygon,
        isPolygon
          ? [{color: SELECTION_COLOR, opacity: 0.25}, ...strokes]
          : strokes,
      );
    }
    for (const position of listGeometryParts(geometry).points) {
      const {x, y} = getNearestCopy(viewport, projectPosition(position));
      strokes.forEach(stroke =>
        canvas.drawCircle(
          (x - frame.box[0]) * frame.scale,
          (y - frame.box[1]) * frame.scale,
          SELECTION_RADIUS_PT,
          painter.getPaint(stroke),
        ),
      );
    }
  });
}
