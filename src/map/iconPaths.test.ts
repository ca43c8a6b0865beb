import {FEATURE_ICON_NAMES} from '@/constants/featureIcons';

import {createNodeGraphics} from '../../dev/node/nodeGraphics';
import {listIconPaths} from './iconPaths';

it('gives paths that Skia can parse for every icon', async () => {
  const skia = await createNodeGraphics().loadSkia();
  const invalidPaths = FEATURE_ICON_NAMES.flatMap(listIconPaths).filter(
    pathData => !skia.Path.MakeFromSVGString(pathData),
  );
  expect(invalidPaths).toEqual([]);
});

it('draws an unknown icon as the pin', () => {
  expect(listIconPaths('constructor')).toEqual(listIconPaths('map-pin'));
});
