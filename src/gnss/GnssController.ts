import pLimit from 'p-limit';

import {activeProjectIdAtom} from '@/atoms/activeProject';
import {latestFixAtom, receiverStatusAtom, satellitesAtom} from '@/atoms/gnss';
import {toastAtom} from '@/atoms/toast';
import {describeError} from '@/locales/translateMessage';
import type {Fix} from '@/models/fix';
import type {MeasuredPosition} from '@/models/observation';
import type {Receiver} from '@/models/receiver';
import type {Controller} from '@/runtime/AppContext';
import type {BackgroundWork} from '@/runtime/BackgroundWork';

import type {Clock} from './Clock';
import {systemClock} from './Clock';
import type {GnssConfiguration} from './ConfigurationReader';
import {CONFIGURATION_TABLES, ConfigurationReader} from './ConfigurationReader';
import type {GnssContext} from './GnssContext';
import type {Measurement} from './measureFix';
import {measureFix} from './measureFix';
import {NmeaLog} from './nmea/NmeaLog';
import {CorrectionService} from './ntrip/CorrectionService';
import {PositionPublisher} from './PositionPublisher';
import {ExternalReceiver} from './receiver/ExternalReceiver';
import {PhoneReceiver} from './receiver/PhoneReceiver';

type PositionListener = (measured: MeasuredPosition) => void;

interface Subscription {
  listener: PositionListener;
  /** Null follows the active project. */
  projectId: string | null;
}

/** Runs the selected receiver and its corrections, following what is stored in the database. */
export class GnssController implements Controller {
  readonly log = new NmeaLog();
  readonly corrections: CorrectionService;
  private readonly publisher: PositionPublisher;
  private readonly configurationReader: ConfigurationReader;
  private readonly subscriptions = new Set<Subscription>();
  private readonly enqueue = pLimit(1);
  private configuration: GnssConfiguration | null = null;
  private source: PhoneReceiver | ExternalReceiver | null = null;
  /** The running receiver's ID, `phone`, or why none runs. */
  private sourceKey = 'idle';
  private isMapVisible = false;
  private unsubscribeFromDatabase: (() => void) | null = null;

  constructor(
    private readonly context: GnssContext,
    private readonly backgroundWork: BackgroundWork,
    private readonly clock: Clock = systemClock,
  ) {
    this.publisher = new PositionPublisher(context.store, clock);
    this.configurationReader = new ConfigurationReader(context);
    this.corrections = new CorrectionService(context, clock, segments =>
      this.getExternalReceiver()?.sendCorrections(segments),
    );
  }

  async start(): Promise<void> {
    this.unsubscribeFromDatabase = this.context.database.subscribe(changes => {
      if (changes.some(({table}) => CONFIGURATION_TABLES.includes(table))) {
        void this.refresh();
      }
    });
  }

  async stop(): Promise<void> {
    this.unsubscribeFromDatabase?.();
    this.unsubscribeFromDatabase = null;
    await this.enqueue(async () => {
      this.replaceSource('idle', null);
      await this.corrections.setProfile(null);
      await this.backgroundWork.setNeeded('receiver', false);
    });
  }

  /** No receiver runs before a project is active. Its geoid and coordinate system apply to the current position. */
  setActiveProject(projectId: string): Promise<void> {
    this.context.store.set(activeProjectIdAtom, projectId);
    return this.refresh();
  }

  /** The phone's receiver runs while the map is visible or a listener is subscribed. Also rechecks the permission. */
  setMapVisible(isVisible: boolean): Promise<void> {
    this.isMapVisible = isVisible;
    return this.refresh();
  }

  /**
   * Calls `listener` once per epoch with a measured position. Subscribe only while positions are needed.
   * With `projectId`, that project's geoid and coordinate system apply, whichever project is active.
   */
  subscribe(
    listener: PositionListener,
    projectId: string | null = null,
  ): () => void {
    const subscription = {listener, projectId};
    this.subscriptions.add(subscription);
    void this.refresh();
    return () => {
      this.subscriptions.delete(subscription);
      void this.refresh();
    };
  }

  /** Null without a measured position in the last 5 s. */
  getCurrentPosition(): MeasuredPosition | null {
    return this.publisher.getCurrentPosition();
  }

  retryReceiverNow(): void {
    this.getExternalReceiver()?.retryNow();
  }

  /** Resolves when the running receiver and stream match the stored configuration. A failure shows a toast. */
  refresh(): Promise<void> {
    return this.enqueue(() => this.applyConfiguration()).catch(error =>
      this.context.store.set(toastAtom, {
        message: describeError(error),
        tone: 'error',
      }),
    );
  }

  private async applyConfiguration(): Promise<void> {
    const {store} = this.context;
    const projectId = store.get(activeProjectIdAtom);
    if (projectId === null || !this.unsubscribeFromDatabase) {
      return;
    }
    const configuration = await this.configurationReader.read([
      projectId,
      ...[...this.subscriptions].flatMap(
        subscription => subscription.projectId ?? [],
      ),
    ]);
    const {receiver, ntripProfile} = configuration;
    const sourceKey = receiver?.id ?? (await this.selectPhoneSourceKey());
    this.configuration = configuration;
    this.replaceSource(sourceKey, receiver);
    // A new pole height or geoid must apply to a position that is recorded before the next epoch.
    const latestFix = store.get(latestFixAtom);
    if (latestFix) {
      this.publisher.setMeasurement(this.measure(latestFix));
    }
    await this.corrections.setProfile(ntripProfile);
    await this.backgroundWork.setNeeded('receiver', receiver !== null);
  }

  private async selectPhoneSourceKey(): Promise<string> {
    const status = await this.context.services.permissions.check('location');
    if (status !== 'granted') {
      return 'denied';
    }
    return this.isMapVisible || this.subscriptions.size > 0 ? 'phone' : 'idle';
  }

  private replaceSource(sourceKey: string, receiver: Receiver | null): void {
    if (sourceKey === this.sourceKey) {
      return;
    }
    this.source?.stop();
    this.sourceKey = sourceKey;
    this.log.clear();
    this.corrections.updateGga(null);
    this.context.store.set(receiverStatusAtom, null);
    this.publisher.withdraw(
      sourceKey === 'denied' ? 'locationDenied' : 'searching',
    );
    if (receiver) {
      this.source = this.createExternalReceiver(receiver);
      this.publisher.expectData();
    } else {
      this.source = sourceKey === 'phone' ? this.createPhoneReceiver() : null;
    }
    this.source?.start();
  }

  private createPhoneReceiver(): PhoneReceiver {
    const {services, store} = this.context;
    return new PhoneReceiver(services.location, this.clock, {
      onFix: fix => this.handleFix(fix),
      onSentence: sentence => this.log.add(sentence),
      onSatellites: satellites => store.set(satellitesAtom, satellites),
      onFailure: reason => this.publisher.withdraw(reason),
    });
  }

  private createExternalReceiver(receiver: Receiver): ExternalReceiver {
    const {services, store} = this.context;
    return new ExternalReceiver(services, this.clock, receiver, {
      onStatus: status => store.set(receiverStatusAtom, status),
      onSentence: sentence => this.log.add(sentence),
      onFix: (fix, gpgga) => {
        this.corrections.updateGga(gpgga);
        this.handleFix(fix);
      },
    });
  }

  private getExternalReceiver(): ExternalReceiver | null {
    return this.source instanceof ExternalReceiver ? this.source : null;
  }

  /** Returns null until the project's setup has been read. */
  private measure(
    fix: Fix,
    projectId = this.context.store.get(activeProjectIdAtom)!,
  ): Measurement | null {
    const {receiver, antenna, setupsByProjectId} = this.configuration!;
    const projectSetup = setupsByProjectId.get(projectId);
    if (!projectSetup) {
      return null;
    }
    return measureFix(fix, {
      ...projectSetup,
      receiverName: receiver?.name ?? null,
      antenna,
      altitudeReference: (receiver ?? this.context.services.location)
        .altitudeReference,
      corrections: this.corrections.getEffectiveProfile(),
    });
  }

  private handleFix(fix: Fix): void {
    const activeMeasurement = this.measure(fix);
    this.publisher.publish(fix, activeMeasurement);
    for (const {listener, projectId} of [...this.subscriptions]) {
      const measurement =
        projectId === null ? activeMeasurement : this.measure(fix, projectId);
      if (measurement) {
        listener(measurement.measured);
      }
    }
  }
}
