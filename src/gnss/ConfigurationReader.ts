import {toastAtom} from '@/atoms/toast';
import {findProjectGeoid, geoidTable} from '@/database/geoids';
import {NTRIP_SETUP_TABLES, readNtripSetup} from '@/database/ntripProfiles';
import {projectTable} from '@/database/projects';
import {readReceiverSetup, RECEIVER_SETUP_TABLES} from '@/database/receivers';
import {loadGeoidGrid} from '@/geodesy/geoid/projectGeoid';
import {describeError} from '@/locales/translateMessage';
import type {Geoid} from '@/models/geoid';
import type {NtripProfile} from '@/models/ntripProfile';
import type {Antenna, Receiver} from '@/models/receiver';

import type {GnssContext} from './GnssContext';
import type {ProjectGeoidGrid} from './heights/reduceHeight';
import type {MeasurementSetup} from './measureFix';

export const CONFIGURATION_TABLES = [
  ...RECEIVER_SETUP_TABLES,
  ...NTRIP_SETUP_TABLES,
  projectTable.name,
  geoidTable.rows.name,
];

/** What a project decides about the positions that are recorded in it. */
type ProjectSetup = Pick<MeasurementSetup, 'geoidGrid' | 'projectSystem'>;

export interface GnssConfiguration {
  /** Null for the phone's own receiver. */
  receiver: Receiver | null;
  antenna: Antenna;
  /** Null unless an external receiver can take its corrections. */
  ntripProfile: NtripProfile | null;
  setupsByProjectId: Map<string, ProjectSetup>;
}

/** Reads everything stored that affects positioning, and keeps the projects' geoid grids in memory. */
export class ConfigurationReader {
  private gridsByGeoidId = new Map<string, ProjectGeoidGrid>();

  constructor(private readonly context: GnssContext) {}

  async read(projectIds: string[]): Promise<GnssConfiguration> {
    const {database} = this.context;
    const {receiver, antenna} = await readReceiverSetup(database);
    const {activeProfile} = await readNtripSetup(database);
    const setupsByProjectId = new Map<string, ProjectSetup>();
    const gridsByGeoidId = new Map<string, ProjectGeoidGrid>();
    for (const projectId of new Set(projectIds)) {
      const project = await projectTable.find(database, projectId);
      const display = project?.crsDisplay;
      const geoid = await findProjectGeoid(database, projectId);
      if (geoid) {
        gridsByGeoidId.set(geoid.id, await this.loadGrid(geoid));
      }
      setupsByProjectId.set(projectId, {
        geoidGrid: geoid && gridsByGeoidId.get(geoid.id)!,
        projectSystem: display?.format === 'grid' ? display.system : null,
      });
    }
    this.gridsByGeoidId = gridsByGeoidId;
    return {
      receiver,
      antenna,
      ntripProfile: receiver && activeProfile,
      setupsByProjectId,
    };
  }

  private async loadGrid(geoid: Geoid): Promise<ProjectGeoidGrid> {
    const {services, store} = this.context;
    try {
      return (
        this.gridsByGeoidId.get(geoid.id) ??
        (await loadGeoidGrid(services.files, geoid))
      );
    } catch (error) {
      store.set(toastAtom, {message: describeError(error), tone: 'error'});
      return 'unreadable';
    }
  }
}
