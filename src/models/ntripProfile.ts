import {z} from 'zod';

/** A host name, an IPv4 address or an IPv6 address. */
export const hostSchema = z.union([
  z.string().regex(/^[\w.-]{1,253}$/),
  // z.ipv6() relies on URL, and React Native's URL validates nothing.
  z.string().regex(z.regexes.ipv6),
]);

export const portSchema = z.number().int().min(1).max(65_535);

/** The password is in the keychain only. */
export const ntripProfileSchema = z.object({
  id: z.string(),
  host: hostSchema,
  port: portSchema,
  mountpoint: z.string().min(1),
  user: z.string(),
  sendGga: z.boolean(),
  /** The frame of the caster's base stations, and so of RTK positions; null means WGS84. */
  referenceFrame: z.string().nullable(),
  /** Also changes with the password, which restarts a running stream. */
  updatedAt: z.number(),
});

export type NtripProfile = z.infer<typeof ntripProfileSchema>;
