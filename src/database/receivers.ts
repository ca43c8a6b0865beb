import {z} from 'zod';

import {createId} from '@/models/id';
import type {Antenna, Receiver} from '@/models/receiver';
import {
  antennaSchema,
  DEFAULT_ANTENNA,
  receiverSchema,
} from '@/models/receiver';
import type {SqlExecutor} from '@/services/SqliteService';

import type {Transaction} from './AppDatabase';
import {EntityTable} from './EntityTable';
import type {Setting} from './settings';
import {getSettingTable, readSetting, writeSetting} from './settings';

const receiverTable = new EntityTable<Receiver>({
  name: 'receivers',
  schema: receiverSchema,
  jsonFields: ['antenna'],
});

/** Null selects the phone's own receiver. */
const SELECTED_RECEIVER_ID: Setting<string | null> = {
  name: 'selectedReceiverId',
  schema: z.string().nullable(),
  defaultValue: null,
};

const PHONE_ANTENNA: Setting<Antenna> = {
  name: 'phoneAntenna',
  schema: antennaSchema,
  defaultValue: DEFAULT_ANTENNA,
};

export const RECEIVER_SETUP_TABLES = [
  receiverTable.name,
  getSettingTable(SELECTED_RECEIVER_ID),
  getSettingTable(PHONE_ANTENNA),
];

export interface ReceiverSetup {
  savedReceivers: Receiver[];
  /** Null for the phone's own receiver. */
  receiver: Receiver | null;
  /** Of the selected receiver. */
  antenna: Antenna;
}

export type ReceiverAddress = Pick<
  Receiver,
  'name' | 'transport' | 'address' | 'port'
>;

export async function readReceiverSetup(
  sql: SqlExecutor,
): Promise<ReceiverSetup> {
  const savedReceivers = await receiverTable.select(sql, 'ORDER BY rowid');
  const selectedId = await readSetting(sql, SELECTED_RECEIVER_ID);
  const receiver = savedReceivers.find(({id}) => id === selectedId) ?? null;
  const antenna = receiver?.antenna ?? (await readSetting(sql, PHONE_ANTENNA));
  return {savedReceivers, receiver, antenna};
}

export function selectReceiver(
  transaction: Transaction,
  receiverId: string | null,
): Promise<void> {
  return writeSetting(transaction, SELECTED_RECEIVER_ID, receiverId);
}

/** Saves the receiver, unless its address is saved already, and selects it. */
export async function addReceiver(
  transaction: Transaction,
  fields: ReceiverAddress,
): Promise<Receiver> {
  const [savedReceiver] = await receiverTable.select(
    transaction,
    'WHERE transport = ? AND address = ? AND port IS ?',
    [fields.transport, fields.address, fields.port],
  );
  const receiver = savedReceiver ?? {
    ...fields,
    id: createId(),
    antenna: DEFAULT_ANTENNA,
    altitudeReference: null,
  };
  if (!savedReceiver) {
    await receiverTable.insert(transaction, receiver);
  }
  await selectReceiver(transaction, receiver.id);
  return receiver;
}

export async function updateReceiver(
  transaction: Transaction,
  receiverId: string,
  changes: Partial<Pick<Receiver, 'name' | 'antenna' | 'altitudeReference'>>,
): Promise<void> {
  const receiver = await receiverTable.get(transaction, receiverId);
  await receiverTable.update(transaction, {...receiver, ...changes});
}

/** A null `receiverId` means the phone's own receiver. */
export function saveAntenna(
  transaction: Transaction,
  receiverId: string | null,
  antenna: Antenna,
): Promise<void> {
  return receiverId === null
    ? writeSetting(transaction, PHONE_ANTENNA, antenna)
    : updateReceiver(transaction, receiverId, {antenna});
}

export function deleteReceiver(
  transaction: Transaction,
  receiverId: string,
): Promise<void> {
  return receiverTable.delete(transaction, receiverId);
}
