import {loadData, Skia} from '@shopify/react-native-skia';
import {useQuery} from '@tanstack/react-query';

import labelFont from '@/assets/fonts/Pretendard-Bold.otf';

import {createPainter} from '../rendering/createPainter';
import type {Painter} from '../rendering/Painter';

/** All maps and thumbnails share one painter. Null while its font loads. */
export function usePainter(): Painter | null {
  const {data} = useQuery({
    queryKey: ['painter'],
    queryFn: () =>
      loadData(labelFont, fontData => createPainter(Skia, fontData)),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
    throwOnError: true,
  });
  return data ?? null;
}
