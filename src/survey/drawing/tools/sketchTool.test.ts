import {EMPTY_SHAPE} from '../shape';
import {
  addStroke,
  eraseStrokes,
  simplifyStroke,
  sketchTool,
} from './sketchTool';

const RED_PEN = {color: '#C22A1E', width: 4};
const BLUE_PEN = {color: '#1668E3', width: 8};

function createSketch() {
  return [RED_PEN, BLUE_PEN, RED_PEN].reduce(
    (shape, pen, index) =>
      addStroke(
        shape,
        [
          [0, index * 0.001],
          [0.001, index * 0.001],
        ],
        pen,
      ),
    EMPTY_SHAPE,
  );
}

it('builds one feature for each pen', () => {
  expect(sketchTool.buildFeatures(createSketch())).toMatchObject([
    {color: '#C22A1E', strokeWidth: 4, geometry: {type: 'MultiLineString'}},
    {color: '#1668E3', strokeWidth: 8, geometry: {type: 'LineString'}},
  ]);
});

it('erases only the stroke under the eraser', () => {
  const {paths} = eraseStrokes(createSketch(), [[0.0005, 0.00101]], 5);
  expect(paths.map(path => path.pen)).toEqual([RED_PEN, RED_PEN]);
});

it('keeps only the corners of a stroke', () => {
  const stroke = [
    [0, 0],
    [0.001, 0],
    [0.002, 0],
    [0.002, 0.001],
  ];
  expect(simplifyStroke(stroke, 1)).toEqual([stroke[0], stroke[2], stroke[3]]);
});
