import type {Satellite} from '@/models/fix';

import {mergeSignals} from '../mergeSignals';
import type {Gsv} from './parseNmeaSentence';
import {getSatelliteKey} from './satelliteNumbers';

/** Receivers send GSV less often than positions, commonly every 5 s. */
const MAX_PAGE_AGE_MS = 15_000;

interface Page {
  satellites: Satellite[];
  /** Of the first epoch after the page arrived. */
  timestamp: number | null;
}

/** The satellites in view, merged from the GSV pages of every talker and signal. */
export class SkyView {
  private readonly pagesByGroup = new Map<string, Page[]>();

  add({groupKey, pageNumber, satellites}: Gsv): void {
    const pages = this.pagesByGroup.get(groupKey) ?? [];
    // A page number that does not rise starts the group's next cycle.
    const earlierPages = pages.slice(0, Math.max(pageNumber - 1, 0));
    earlierPages.push({satellites, timestamp: null});
    this.pagesByGroup.set(groupKey, earlierPages);
  }

  /** Lists each satellite once, with its strongest signal. */
  listSatellites(timestamp: number, usedKeys: Set<string>): Satellite[] {
    const satellites = mergeSignals(
      this.listCurrentPages(timestamp).flatMap(page => page.satellites),
    );
    for (const satellite of satellites) {
      satellite.used = usedKeys.has(getSatelliteKey(satellite));
    }
    return satellites;
  }

  private listCurrentPages(timestamp: number): Page[] {
    const currentPages: Page[] = [];
    for (const [groupKey, pages] of this.pagesByGroup) {
      const lastPage = pages[pages.length - 1];
      lastPage.timestamp ??= timestamp;
      if (Math.abs(timestamp - lastPage.timestamp) > MAX_PAGE_AGE_MS) {
        this.pagesByGroup.delete(groupKey);
      } else {
        currentPages.push(...pages);
      }
    }
    return currentPages;
  }
}
