import {z} from 'zod';

export const MAX_POLE_HEIGHT_M = 30;
export const MAX_PHASE_CENTER_OFFSET_M = 1;

export const antennaSchema = z.object({
  poleHeightM: z.number().min(0).max(MAX_POLE_HEIGHT_M),
  /** From the top of the pole up to the antenna's phase centre. */
  phaseCenterOffsetM: z.number().min(0).max(MAX_PHASE_CENTER_OFFSET_M),
  /** The receiver subtracts the antenna height itself, so the app only records it, for a later correction. */
  reportsPoleTip: z.boolean(),
});

export type Antenna = z.infer<typeof antennaSchema>;

export const DEFAULT_ANTENNA: Antenna = {
  poleHeightM: 0,
  phaseCenterOffsetM: 0,
  reportsPoleTip: false,
};

const altitudeReferenceSchema = z.enum(['seaLevel', 'ellipsoidal']);

export type AltitudeReference = z.infer<typeof altitudeReferenceSchema>;

/** A saved external receiver. */
export const receiverSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  transport: z.enum(['spp', 'ble', 'tcp']),
  /** The Bluetooth address, or the host name for `tcp`. */
  address: z.string(),
  /** Set for `tcp` only. */
  port: z.number().int().nullable(),
  antenna: antennaSchema,
  /** What the altitude means when GGA has no geoid separation. Null until the user is asked. */
  altitudeReference: altitudeReferenceSchema.nullable(),
});

export type Receiver = z.infer<typeof receiverSchema>;
