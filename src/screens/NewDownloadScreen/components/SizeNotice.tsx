import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/feedback/Notice';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {MAX_DOWNLOAD_TILE_COUNT} from '@/tiles/downloads/tileCoverage';

import type {DownloadPlan} from '../hooks/useDownloadPlan';

/**
 * Lies over the map. In the panel it would shrink the map, and with it the screen area that it
 * warns about.
 */
export function SizeNotice({
  plan: {estimate, freeByteCount = Infinity},
}: {
  plan: DownloadPlan;
}) {
  const {t} = useTranslation('downloads');
  const {formatByteCount} = useLocaleFormat();
  if (estimate?.isTooLarge) {
    return (
      <Notice
        tone="danger"
        message={t('errors.tooManyTiles', {
          limit: MAX_DOWNLOAD_TILE_COUNT,
          level: estimate.highestLevel,
        })}
      />
    );
  }
  return estimate && estimate.byteCount > freeByteCount ? (
    <Notice
      tone="warning"
      message={t('lowSpace', {size: formatByteCount(freeByteCount)})}
    />
  ) : null;
}
