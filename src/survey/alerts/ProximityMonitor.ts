import i18next from 'i18next';
import pLimit from 'p-limit';

import {activeProjectIdAtom} from '@/atoms/activeProject';
import {firedAlertsAtom} from '@/atoms/firedAlerts';
import {errorToastAtom} from '@/atoms/toast';
import {ALERT_TABLES, listAlerts} from '@/database/alerts';
import {readSetting} from '@/database/settings';
import {createUnitFormat} from '@/geodesy/createUnitFormat';
import {UNITS_SETTING} from '@/geodesy/units';
import type {GnssController} from '@/gnss/GnssController';
import type {Position} from '@/models/geometry';
import type {AppContext, Controller} from '@/runtime/AppContext';
import type {BackgroundWork} from '@/runtime/BackgroundWork';

import {Geofence} from './Geofence';

interface WatchedAlert {
  id: string;
  featureName: string;
  radiusM: number;
  geofence: Geofence;
}

/** Checks every fix against the active alerts of the open project. */
export class ProximityMonitor implements Controller {
  private readonly enqueue = pLimit(1);
  private watchedAlerts: WatchedAlert[] = [];
  private unsubscribers: (() => void)[] = [];
  private unsubscribeFromFixes: (() => void) | null = null;
  private isBackgroundRequested = false;

  constructor(
    private readonly context: AppContext,
    private readonly gnss: Pick<GnssController, 'subscribe'>,
    private readonly backgroundWork: BackgroundWork,
  ) {}

  async start(): Promise<void> {
    const {database, store} = this.context;
    const reload = () => this.schedule(() => this.loadAlerts());
    this.unsubscribers = [
      store.sub(activeProjectIdAtom, reload),
      database.subscribe(changes => {
        if (changes.some(({table}) => ALERT_TABLES.includes(table))) {
          reload();
        }
      }),
    ];
    await this.enqueue(() => this.loadAlerts());
  }

  /** Finishes the fixes that have already arrived. */
  async stop(): Promise<void> {
    this.unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
    await this.enqueue(() => this.stopWatching());
  }

  private schedule(task: () => Promise<void>): void {
    this.enqueue(task).catch(error =>
      this.context.store.set(errorToastAtom, error),
    );
  }

  private async loadAlerts(): Promise<void> {
    const {database, store} = this.context;
    const projectId = store.get(activeProjectIdAtom);
    const alerts = projectId ? await listAlerts(database, projectId) : [];
    const disarmedIds = this.watchedAlerts
      .filter(({geofence}) => !geofence.isArmed)
      .map(({id}) => id);
    this.watchedAlerts = alerts.flatMap(({id, radiusM, isActive, feature}) => {
      if (!isActive || !feature.geometry) {
        return [];
      }
      const isArmed = !disarmedIds.includes(id);
      const geofence = new Geofence(feature.geometry, radiusM, isArmed);
      return {id, radiusM, geofence, featureName: feature.name};
    });
    const watchedIds = this.watchedAlerts.map(({id}) => id);
    store.set(firedAlertsAtom, firedAlerts =>
      firedAlerts.filter(({id}) => watchedIds.includes(id)),
    );
    if (this.watchedAlerts.length === 0) {
      await this.stopWatching();
    } else {
      this.unsubscribeFromFixes ??= this.gnss.subscribe(({position}) =>
        this.schedule(() => this.checkPosition(position)),
      );
    }
  }

  /** A subscription keeps the receiver running, so there is none without an active alert. */
  private async stopWatching(): Promise<void> {
    this.unsubscribeFromFixes?.();
    this.unsubscribeFromFixes = null;
    this.watchedAlerts = [];
    await this.requestBackground(false);
  }

  private async checkPosition(position: Position): Promise<void> {
    const enteredAlerts = this.watchedAlerts.filter(({geofence}) =>
      geofence.checkEntry(position),
    );
    for (const alert of enteredAlerts) {
      await this.announceEntry(alert);
    }
    // A fix proves that the location permission, which the background service needs, has been granted.
    if (this.context.services.notifications.isAppVisible()) {
      await this.requestBackground(this.watchedAlerts.length > 0);
    }
  }

  private async requestBackground(isNeeded: boolean): Promise<void> {
    if (isNeeded !== this.isBackgroundRequested) {
      this.isBackgroundRequested = isNeeded;
      await this.backgroundWork.setNeeded('alerts', isNeeded);
    }
  }

  private async announceEntry(alert: WatchedAlert): Promise<void> {
    const {database, services, store} = this.context;
    const {formatLength} = createUnitFormat(
      await readSetting(database, UNITS_SETTING),
      value => value.toLocaleString(i18next.language),
    );
    const firedAlert = {
      id: alert.id,
      title: alert.featureName || i18next.t('unnamedFeature'),
      body: i18next.t('alerts:entered', {radius: formatLength(alert.radiusM)}),
    };
    store.set(firedAlertsAtom, firedAlerts => [
      ...firedAlerts.filter(({id}) => id !== alert.id),
      firedAlert,
    ]);
    services.feedback.vibrate('alert');
    services.sound.play('alert');
    if (!services.notifications.isAppVisible()) {
      await services.notifications.show({
        ...firedAlert,
        channelName: i18next.t('alerts:title'),
      });
    }
  }
}
