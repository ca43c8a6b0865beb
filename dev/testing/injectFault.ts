import type {StorageContext} from '@/runtime/AppContext';
import type {SqlConnection} from '@/services/SqliteService';

export const FAULT_TYPES = ['error', 'fullDisk', 'kill'] as const;

export type FaultType = (typeof FAULT_TYPES)[number];

type Services = StorageContext['services'];

const GROWING_FILE_METHODS = [
  'writeFile',
  'appendFile',
  'writeRange',
  'copyFile',
  'makeDirectory',
  'extract',
  'compress',
];
const OTHER_FILE_METHODS = ['move', 'remove'];
// Schema statements only build scratch databases, and would triple the number of runs.
const WRITING_STATEMENT =
  /^\s*(INSERT(?! OR IGNORE INTO \w+Work| INTO candidates)|UPDATE|DELETE|REPLACE|COMMIT|VACUUM)\b/;

export interface FaultInjection {
  services: Services;
  /** Starts counting writes; the one at `writeIndex` fails. */
  arm(type: FaultType, writeIndex: number): void;
  hasFired(): boolean;
  /** Closes every connection without a commit, as the end of the process does. */
  endProcess(): Promise<void>;
}

/**
 * Wraps the storage services. `error` fails one write, `fullDisk` also fails every later write
 * that needs space, and `kill` fails every later call, so no clean-up code has any effect.
 */
export function injectFault({
  files,
  zip,
  sqlite,
  ...otherServices
}: Services): FaultInjection {
  const connections = new Set<SqlConnection>();
  let faultType: FaultType | null = null;
  let remainingWriteCount = Infinity;
  let hasFired = false;

  function checkCall(isWrite: boolean, needsSpace: boolean): void {
    const isFirstFailure = isWrite && remainingWriteCount-- === 0;
    hasFired ||= isFirstFailure;
    if (
      isFirstFailure ||
      (hasFired &&
        (faultType === 'kill' || (faultType === 'fullDisk' && needsSpace)))
    ) {
      throw new Error(
        faultType === 'fullDisk'
          ? 'ENOSPC: no space left on device'
          : `Injected ${faultType}`,
      );
    }
  }

  function wrapFileMethods<Service extends object>(service: Service): Service {
    const entries = Object.entries(service).map(([name, method]) => {
      const needsSpace = GROWING_FILE_METHODS.includes(name);
      if (!needsSpace && !OTHER_FILE_METHODS.includes(name)) {
        return [name, method];
      }
      return [
        name,
        async (...parameters: unknown[]) => {
          checkCall(true, needsSpace);
          return method(...parameters);
        },
      ];
    });
    return Object.fromEntries(entries);
  }

  async function openConnection(path: string): Promise<SqlConnection> {
    checkCall(false, false);
    const connection = await sqlite.open(path);
    connections.add(connection);
    return {
      async execute(statement, parameters) {
        const isWrite = WRITING_STATEMENT.test(statement);
        checkCall(isWrite, isWrite);
        return connection.execute(statement, parameters);
      },
      async close() {
        connections.delete(connection);
        await connection.close();
      },
    };
  }

  return {
    services: {
      ...otherServices,
      files: wrapFileMethods(files),
      zip: wrapFileMethods(zip),
      sqlite: {open: openConnection},
    },
    arm(type, writeIndex) {
      faultType = type;
      remainingWriteCount = writeIndex;
    },
    hasFired: () => hasFired,
    async endProcess() {
      await Promise.all([...connections].map(connection => connection.close()));
    },
  };
}
