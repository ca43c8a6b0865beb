import {UserError} from '@/models/UserError';

export type LinkFailure =
  | 'unreachable'
  | 'closed'
  | 'stalled'
  | 'bluetoothOff'
  | 'bluetoothDenied'
  | 'unsupportedDevice'
  | 'unauthorized'
  | 'unknownMountpoint'
  | 'refused'
  | 'invalidResponse';

/** Why a link to a receiver or a caster failed. */
export class LinkError extends UserError {
  constructor(
    readonly failure: LinkFailure,
    cause?: unknown,
  ) {
    super(`gnss:failures.${failure}`, {}, {cause});
    this.name = 'LinkError';
  }
}

/** The native modules report connection failures with no common code. */
export function toLinkError(error: unknown): LinkError {
  return error instanceof LinkError
    ? error
    : new LinkError('unreachable', error);
}
