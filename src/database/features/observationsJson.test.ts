import {createMeasuredPosition} from '../../../dev/testing/createMeasuredPosition';
import {decodeObservations, encodeObservations} from './observationsJson';

const {observation} = createMeasuredPosition([14, 50], {
  receiverName: 'Rover,\n"2"',
});
const OBSERVATIONS = {0: observation, 7: observation};

it('writes valid JSON', async () => {
  expect(JSON.parse(await encodeObservations(OBSERVATIONS))).toEqual(
    OBSERVATIONS,
  );
});

it('reads back text that contains the entry separator', async () => {
  expect(
    await decodeObservations(await encodeObservations(OBSERVATIONS)),
  ).toEqual(OBSERVATIONS);
});
