import {chooseBitmapScale} from './chooseBitmapScale';

const FRAME = {width: 616, height: 1036};

it('draws the fourth dense layer at the screen’s density', () => {
  expect(chooseBitmapScale(FRAME, 3, 3)).toBe(3);
});

it('keeps the bitmaps of 200 dense layers under 200 MB', () => {
  let byteCount = 0;
  for (let layerIndex = 0; layerIndex < 200; layerIndex++) {
    const scale = chooseBitmapScale(FRAME, 3, layerIndex);
    byteCount += FRAME.width * scale * FRAME.height * scale * 4;
  }
  expect(byteCount).toBeLessThan(200e6);
});
