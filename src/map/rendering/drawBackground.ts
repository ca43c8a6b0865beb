import type {SkCanvas} from '@shopify/react-native-skia';

import {
  projectLatitude,
  projectLongitude,
  unprojectBox,
} from '@/models/webMercator';

import {drawRings} from './drawRings';
import {projectGeometry} from './drawShapes';
import type {Frame} from './frame';
import type {Painter} from './Painter';
import type {Ring} from './RecordProjector';
import {getWorldOutline} from './worldOutline';

export const LAND_COLOR = '#F3F1E9';
const SEA_COLOR = '#CFE3EE';
const COAST_COLOR = '#9DBBCB';
const BORDER_COLOR = '#C4BDAF';
const GRATICULE_COLOR = '#4D5763';
/** Closer than this, the generalised coast would put coastal sites in the sea. */
const MAX_OUTLINE_ZOOM = 8.5;
const MIN_GRATICULE_SPACING_PT = 72;
const LARGE_STEPS_DEG = [15, 30];

/** Returns 15°, 30°, or 1, 2 or 5 times a power of ten. */
function chooseGraticuleStepDeg(frame: Frame): number {
  const minimumStepDeg = (MIN_GRATICULE_SPACING_PT / frame.scale) * 360;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStepDeg));
  const steps =
    minimumStepDeg > 10
      ? LARGE_STEPS_DEG
      : [2, 5, 10].map(factor => factor * magnitude);
  return steps.find(step => step >= minimumStepDeg) ?? steps[steps.length - 1];
}

function listMultiples(
  step: number,
  minimum: number,
  maximum: number,
): number[] {
  const firstIndex = Math.ceil(minimum / step);
  return Array.from(
    {length: Math.floor(maximum / step) - firstIndex + 1},
    (_, index) => (firstIndex + index) * step,
  );
}

function listGraticuleLines(frame: Frame): Ring[] {
  const {box, scale, width, height} = frame;
  const [west, south, east, north] = unprojectBox(box);
  const stepDeg = chooseGraticuleStepDeg(frame);
  const meridians = listMultiples(stepDeg, west, east).map((lon): Ring => {
    const x = (projectLongitude(lon) - box[0]) * scale;
    return [
      [x, 0],
      [x, height],
    ];
  });
  const parallels = listMultiples(stepDeg, south, north).map((lat): Ring => {
    const y = (projectLatitude(lat) - box[1]) * scale;
    return [
      [0, y],
      [width, y],
    ];
  });
  return [...meridians, ...parallels];
}

/** Draws the built-in map in the frame's coordinates: land, borders and a graticule. */
export function drawBackground(
  canvas: SkCanvas,
  painter: Painter,
  frame: Frame,
): void {
  if (frame.zoom <= MAX_OUTLINE_ZOOM) {
    const {land, borders} = getWorldOutline();
    canvas.drawRect(
      {x: 0, y: 0, width: frame.width, height: frame.height},
      painter.getPaint({color: SEA_COLOR}),
    );
    const coasts = projectGeometry(land, frame).flatMap(part => part.rings);
    drawRings(canvas, painter, coasts, true, [
      {color: COAST_COLOR, width: 2},
      {color: LAND_COLOR},
    ]);
    const borderLines = projectGeometry(borders, frame).flatMap(
      part => part.rings,
    );
    drawRings(canvas, painter, borderLines, false, [
      {color: BORDER_COLOR, width: 1},
    ]);
  }
  for (const line of listGraticuleLines(frame)) {
    drawRings(canvas, painter, [line], false, [
      {color: GRATICULE_COLOR, opacity: 0.14, width: 1},
    ]);
  }
}
