import i18next from 'i18next';
import pLimit from 'p-limit';

import type {BackgroundService} from '@/services/BackgroundService';

type BackgroundReason = 'receiver' | 'track' | 'walk' | 'alerts';

/** Runs the device's single background service while any controller needs it. */
export class BackgroundWork {
  private readonly reasons = new Set<BackgroundReason>();
  private readonly enqueue = pLimit(1);
  private isRunning = false;

  constructor(private readonly service: BackgroundService) {}

  setNeeded(reason: BackgroundReason, isNeeded: boolean): Promise<void> {
    if (isNeeded) {
      this.reasons.add(reason);
    } else {
      this.reasons.delete(reason);
    }
    return this.enqueue(() => this.updateService());
  }

  private async updateService(): Promise<void> {
    const shouldRun = this.reasons.size > 0;
    if (shouldRun && !this.isRunning) {
      await this.service.start({
        title: i18next.t('common:background.title'),
        body: i18next.t('common:background.body'),
      });
    } else if (!shouldRun && this.isRunning) {
      await this.service.stop();
    }
    this.isRunning = shouldRun;
  }
}
