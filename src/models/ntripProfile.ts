import {z} from 'zod';

export const HOST_PATTERN = /^[A-Za-z0-9._:-]{1,253}$/;
export const MAX_PORT = 65_535;

/** The password is in the keychain only. */
export const ntripProfileSchema = z.object({
  id: z.string(),
  host: z.string().regex(HOST_PATTERN),
  port: z.number().int().min(1).max(MAX_PORT),
  mountpoint: z.string().min(1),
  user: z.string(),
  sendGga: z.boolean(),
  /** The frame of the caster's base stations, and so of RTK positions; null means WGS84. */
  referenceFrame: z.string().nullable(),
  /** Also changes with the password, which restarts a running stream. */
  updatedAt: z.number(),
});

export type NtripProfile = z.infer<typeof ntripProfileSchema>;
