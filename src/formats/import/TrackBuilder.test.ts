import {TrackBuilder} from './TrackBuilder';

it('refuses a track that is too long to hold in memory', () => {
  const track = new TrackBuilder();
  const position = [15, 52];
  expect(() => {
    for (let index = 0; index < 1_600_000; index++) {
      track.addVertex(position, null);
    }
  }).toThrow('recordSize');
});
