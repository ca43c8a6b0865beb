import {buildVertexFields} from '../buildVertexFields';
import type {DrawingTool} from '../DrawingTool';
import {listDrawnPaths} from '../shape';

/** Each point is a path of its own, so an imported multipoint is edited like any other shape. */
export const waypointTool: DrawingTool = {
  target: 'point',
  addVertex: (shape, vertex) => ({
    paths: [...listDrawnPaths(shape), {vertices: [vertex]}],
  }),
  buildFeatures(shape) {
    const vertices = shape.paths.flatMap(path => path.vertices);
    const positions = vertices.map(vertex => vertex.position);
    if (positions.length === 0) {
      return [];
    }
    return [
      {
        geometry:
          positions.length === 1
            ? {type: 'Point', coordinates: positions[0]}
            : {type: 'MultiPoint', coordinates: positions},
        ...buildVertexFields(vertices),
      },
    ];
  },
};
