import {Buffer} from 'buffer';
import {useMemo} from 'react';
import {Image} from 'react-native';

import {detectImageFormat} from '@/models/imageFormat';

/** Fills its parent with an encoded tile. */
export function TileImage({bytes}: {bytes: Uint8Array}) {
  const source = useMemo(() => {
    const subtype = detectImageFormat(bytes)?.replace('jpg', 'jpeg');
    const content = Buffer.from(bytes).toString('base64');
    return {uri: `data:image/${subtype};base64,${content}`};
  }, [bytes]);
  return <Image aria-hidden source={source} className="h-full w-full" />;
}
