import {NmeaLog} from './NmeaLog';

it('keeps only the latest 10,000 sentences, oldest first', () => {
  const log = new NmeaLog();
  const sentences = Array.from({length: 10_005}, (_, index) => String(index));
  sentences.forEach(sentence => log.add(sentence));
  expect(log.listLatest()).toEqual(sentences.slice(5));
});
