import {toastAtom} from '@/atoms/toast';
import {findProjectGeoid, geoidTable} from '@/database/geoids';
import {NTRIP_SETUP_TABLES, readNtripSetup} from '@/database/ntripProfiles';
import {projectTable} from '@/database/projects';
import {readReceiverSetup, RECEIVER_SETUP_TABLES} from '@/database/receivers';
import type {GeoidGrid} from '@/geodesy/geoid/geoidGrid';
import {loadGeoidGrid} from '@/geodesy/geoid/projectGeoid';
import {describeError} from '@/locales/translateMessage';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Geoid} from '@/models/geoid';
import type {NtripProfile} from '@/models/ntripProfile';
import type {Antenna, Receiver} from '@/models/receiver';

import type {GnssContext} from './GnssContext';

export const CONFIGURATION_TABLES = [
  ...RECEIVER_SETUP_TABLES,
  ...NTRIP_SETUP_TABLES,
  projectTable.name,
  geoidTable.rows.name,
];

export interface GnssConfiguration {
  /** Null for the phone's own receiver. */
  receiver: Receiver | null;
  antenna: Antenna;
  /** Null unless an external receiver can take its corrections. */
  ntripProfile: NtripProfile | null;
  geoidGrid: GeoidGrid | null;
  projectSystem: CoordinateSystem | null;
}

/** Reads everything stored that affects positioning, and keeps the project's geoid grid in memory. */
export class ConfigurationReader {
  private loadedGeoidId: string | null = null;
  private geoidGrid: GeoidGrid | null = null;

  constructor(private readonly context: GnssContext) {}

  async read(projectId: string): Promise<GnssConfiguration> {
    const {database} = this.context;
    const {receiver, antenna} = await readReceiverSetup(database);
    const {activeProfile} = await readNtripSetup(database);
    const display = (await projectTable.find(database, projectId))?.crsDisplay;
    await this.loadGeoid(await findProjectGeoid(database, projectId));
    return {
      receiver,
      antenna,
      ntripProfile: receiver && activeProfile,
      geoidGrid: this.geoidGrid,
      projectSystem: display?.format === 'grid' ? display.system : null,
    };
  }

  private async loadGeoid(geoid: Geoid | null): Promise<void> {
    const geoidId = geoid?.id ?? null;
    if (geoidId === this.loadedGeoidId) {
      return;
    }
    this.loadedGeoidId = geoidId;
    this.geoidGrid = null;
    const {services, store} = this.context;
    try {
      this.geoidGrid = geoid && (await loadGeoidGrid(services.files, geoid));
    } catch (error) {
      // Positioning goes on, and the GNSS screen warns that the grid is not applied.
      store.set(toastAtom, {message: describeError(error), tone: 'error'});
    }
  }
}
