import {runSteps} from '@/models/steps';

import {parseXml} from '../xml/parseXml';
import {readCoordinates} from './readCoordinates';

it.each([
  [',', ' '],
  [' , ', '\n\t'],
])(
  'reads a list that takes several steps, with %j in and %j between its tuples',
  (numberSeparator, tupleSeparator) => {
    const positions = Array.from({length: 4000}, (_, index) => [
      index / 64,
      -52.5,
      index,
    ]);
    const text = positions
      .map(position => position.join(numberSeparator))
      .join(tupleSeparator);
    const element = parseXml(
      `<LineString><coordinates>${text}</coordinates></LineString>`,
    );
    expect(runSteps(readCoordinates(element))).toEqual(positions);
  },
);
