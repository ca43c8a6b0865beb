import {colors} from '@/constants/theme';
import {
  computeDistanceM,
  createCircle,
  solveDirect,
} from '@/geodesy/measurement';
import type {MapHandle, MapShape} from '@/map/types';
import type {Bounds, Position} from '@/models/geometry';
import type {DrawingState} from '@/survey/drawing/DrawingSession';
import {computeMidpoint} from '@/survey/drawing/editShape';
import type {Shape, VertexAddress} from '@/survey/drawing/shape';
import {
  getLastPath,
  listDrawnPaths,
  listPathPositions,
} from '@/survey/drawing/shape';
import {
  buildPartialArea,
  findSelfIntersections,
} from '@/survey/drawing/tools/areaTool';
import {getCircleCenter} from '@/survey/drawing/tools/circleTool';

const MAX_HANDLE_COUNT = 120;
const MIN_LABELLED_SEGMENT_PT = 64;
const LINE_STYLE = {color: colors.accent};
const FILL_STYLE = {color: colors.accent, width: 0, fillOpacity: 0.22};

export interface OverlayView {
  bounds: Bounds;
  metersPerPoint: number;
  describeSegment: (start: Position, end: Position) => string;
}

/** A `midpoint` handle has the address of its segment's first vertex. `rim` sets a circle's radius. */
export interface DrawingHandle extends MapHandle {
  target: VertexAddress | 'rim';
}

export interface DrawingOverlay {
  shapes: MapShape[];
  handles: DrawingHandle[];
  guidePositions: Position[];
}

function createLabel(id: string, position: Position, label: string): MapShape {
  return {
    id,
    geometry: {type: 'Point', coordinates: position},
    style: {color: colors.ink, marker: 'none', label},
  };
}

function buildSketchOverlay(shape: Shape): DrawingOverlay {
  const shapes = listDrawnPaths(shape).map((stroke, index): MapShape => ({
    id: `stroke/${index}`,
    geometry: {type: 'LineString', coordinates: listPathPositions(stroke)},
    style: stroke.pen ?? LINE_STYLE,
  }));
  return {shapes, handles: [], guidePositions: []};
}

function buildCircleOverlay(shape: Shape, view: OverlayView): DrawingOverlay {
  const center = getCircleCenter(shape);
  if (!center) {
    return {shapes: [], handles: [], guidePositions: []};
  }
  const centerHandle: DrawingHandle = {
    id: 'center',
    kind: 'vertex',
    position: center,
    target: {pathIndex: 0, vertexIndex: 0},
  };
  if (shape.radiusM === undefined) {
    return {shapes: [], handles: [centerHandle], guidePositions: [center]};
  }
  const rim = solveDirect(center, 90, shape.radiusM);
  return {
    shapes: [
      {
        id: 'circle',
        geometry: createCircle(center, shape.radiusM),
        style: {...LINE_STYLE, fillOpacity: FILL_STYLE.fillOpacity},
      },
      {
        id: 'radius',
        geometry: {type: 'LineString', coordinates: [center, rim]},
        style: {...LINE_STYLE, width: 2, isDashed: true},
      },
      createLabel(
        'radiusLabel',
        computeMidpoint(center, rim),
        view.describeSegment(center, rim),
      ),
    ],
    handles: [
      centerHandle,
      {id: 'rim', kind: 'vertex', position: rim, target: 'rim'},
    ],
    guidePositions: [],
  };
}

function listOutlineShapes({shape, toolName}: DrawingState): MapShape[] {
  const isArea = toolName === 'area';
  const lines = shape.paths
    .map(listPathPositions)
    .filter(positions => positions.length >= 2)
    .map(line => (isArea && line.length >= 3 ? [...line, line[0]] : line));
  const outline: MapShape = {
    id: 'outline',
    geometry: {type: 'MultiLineString', coordinates: lines},
    style: LINE_STYLE,
  };
  const area = isArea ? buildPartialArea(shape) : null;
  if (!area) {
    return [outline];
  }
  return [
    {id: 'fill', geometry: area, style: FILL_STYLE},
    outline,
    {
      id: 'intersections',
      geometry: {type: 'MultiPoint', coordinates: findSelfIntersections(shape)},
      style: {color: colors.danger, icon: 'x'},
    },
  ];
}

/** Returns the vertices in view, each with the end of the segment that starts at it. */
function listVisibleVertices(
  {shape, toolName}: DrawingState,
  [west, south, east, north]: Bounds,
) {
  const isInView = ([lon, lat]: Position) =>
    (((lon - west) % 360) + 360) % 360 <= east - west &&
    lat >= south &&
    lat <= north;
  return shape.paths.flatMap((path, pathIndex) => {
    const positions = listPathPositions(path);
    const isRing = toolName === 'area' && positions.length >= 3;
    return positions
      .map((position, vertexIndex) => ({
        address: {pathIndex, vertexIndex},
        position,
        end: positions.at(vertexIndex + 1) ?? (isRing ? positions[0] : null),
      }))
      .filter(
        ({position, end}) => isInView(position) || (end && isInView(end)),
      );
  });
}

function listGuidePositions(drawing: DrawingState): Position[] {
  const {shape, toolName, selectedVertex} = drawing;
  const isArea = toolName === 'area';
  if (selectedVertex) {
    const {vertices} = shape.paths[selectedVertex.pathIndex];
    const {vertexIndex} = selectedVertex;
    return [vertexIndex - 1, vertexIndex + 1]
      .map(index =>
        isArea ? (index + vertices.length) % vertices.length : index,
      )
      .filter(index => index in vertices)
      .map(index => vertices[index].position);
  }
  const positions = listPathPositions(getLastPath(shape));
  return isArea && positions.length >= 2
    ? [positions[positions.length - 1], positions[0]]
    : positions.slice(-1);
}

function buildVertexOverlay(
  drawing: DrawingState,
  view: OverlayView,
): DrawingOverlay {
  const {selectedVertex, isNewFeature} = drawing;
  const isSelected = ({pathIndex, vertexIndex}: VertexAddress) =>
    selectedVertex?.pathIndex === pathIndex &&
    selectedVertex.vertexIndex === vertexIndex;
  const visibleVertices = listVisibleVertices(drawing, view.bounds);
  const vertices = visibleVertices.filter(
    ({address}) =>
      visibleVertices.length <= MAX_HANDLE_COUNT || isSelected(address),
  );
  const shapes = listOutlineShapes(drawing);
  const handles: DrawingHandle[] = [];
  for (const {address: target, position, end} of vertices) {
    const id = `${target.pathIndex}/${target.vertexIndex}`;
    handles.push({
      id,
      kind: 'vertex',
      position,
      target,
      isSelected: isSelected(target),
    });
    const lengthPt = end
      ? computeDistanceM(position, end) / view.metersPerPoint
      : 0;
    if (end && lengthPt >= MIN_LABELLED_SEGMENT_PT) {
      const midpoint = computeMidpoint(position, end);
      shapes.push(
        createLabel(id, midpoint, view.describeSegment(position, end)),
      );
      if (selectedVertex || !isNewFeature) {
        handles.push({
          id: `${id}/midpoint`,
          kind: 'midpoint',
          position: midpoint,
          target,
        });
      }
    }
  }
  return {shapes, handles, guidePositions: listGuidePositions(drawing)};
}

/** Returns what the map draws for a drawing. Too many vertices in view get no handles until the user zooms in. */
export function buildDrawingOverlay(
  drawing: DrawingState,
  view: OverlayView,
): DrawingOverlay {
  switch (drawing.toolName) {
    case 'sketch':
      return buildSketchOverlay(drawing.shape);
    case 'circle':
      return buildCircleOverlay(drawing.shape, view);
    default:
      return buildVertexOverlay(drawing, view);
  }
}
