import {colors} from '@/constants/theme';
import {computeDistanceM} from '@/geodesy/measurement';
import type {MapShape} from '@/map/types';
import type {Bounds, Position} from '@/models/geometry';
import type {DrawingState} from '@/survey/drawing/DrawingSession';
import {computeMidpoint} from '@/survey/drawing/editShape';
import type {VertexAddress} from '@/survey/drawing/shape';
import {getLastPath, listPathPositions} from '@/survey/drawing/shape';
import {
  buildPartialArea,
  findSelfIntersections,
} from '@/survey/drawing/tools/areaTool';

import {createSegmentLabel} from './createSegmentLabel';
import type {
  DrawingHandle,
  DrawingOverlay,
  OverlayView,
} from './DrawingOverlay';
import {FILL_OPACITY, LINE_STYLE} from './DrawingOverlay';

const MAX_HANDLE_COUNT = 120;
const MIN_LABELLED_SEGMENT_PT = 64;

interface VisibleVertex {
  address: VertexAddress;
  position: Position;
  /** The end of the segment that starts at this vertex. */
  end: Position | null;
  pathCenter: Position;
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
    {
      id: 'fill',
      geometry: area,
      style: {...LINE_STYLE, width: 0, fillOpacity: FILL_OPACITY},
    },
    outline,
    {
      id: 'intersections',
      geometry: {type: 'MultiPoint', coordinates: findSelfIntersections(shape)},
      style: {color: colors.danger, icon: 'x'},
    },
  ];
}

function computeMeanPosition(positions: Position[]): Position {
  return [0, 1].map(
    axis =>
      positions.reduce((sum, position) => sum + position[axis], 0) /
      positions.length,
  );
}

function listVisibleVertices(
  {shape, toolName}: DrawingState,
  [west, south, east, north]: Bounds,
): VisibleVertex[] {
  const isInView = ([lon, lat]: Position) =>
    lon >= west && lon <= east && lat >= south && lat <= north;
  return shape.paths.flatMap((path, pathIndex) => {
    const positions = listPathPositions(path);
    const isRing = toolName === 'area' && positions.length >= 3;
    const pathCenter = computeMeanPosition(positions);
    return positions
      .map((position, vertexIndex) => ({
        address: {pathIndex, vertexIndex},
        position,
        end: positions.at(vertexIndex + 1) ?? (isRing ? positions[0] : null),
        pathCenter,
      }))
      .filter(
        ({position, end}) => isInView(position) || (end && isInView(end)),
      );
  });
}

/** Returns the vertices that a vertex placed at the crosshair would be joined to. */
function listGuidePositions(drawing: DrawingState): Position[] {
  const {shape, toolName, selectedVertex, isNewFeature, isEdited} = drawing;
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
  if (!isNewFeature && !isEdited) {
    return [];
  }
  const positions = listPathPositions(getLastPath(shape));
  return isArea && positions.length >= 2
    ? [positions[positions.length - 1], positions[0]]
    : positions.slice(-1);
}

/** With too many vertices in view, only the selected one has a handle until the user zooms in. */
export function buildVertexOverlay(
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
  for (const {address: target, position, end, pathCenter} of vertices) {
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
      shapes.push(createSegmentLabel(id, [position, end], pathCenter, view));
      if (selectedVertex || !isNewFeature) {
        const midpoint = computeMidpoint(position, end);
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
