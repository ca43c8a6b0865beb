import type {MessageKey} from '@/locales/MessageKey';

import type {LinkFailure} from '../link/LinkError';

/** Returns the message for a failed connection to a caster. A receiver's failures have other remedies. */
export function getCasterFailureKey(
  failure: LinkFailure,
  isOnline: boolean,
): MessageKey {
  if (failure !== 'unreachable' && failure !== 'closed') {
    return `gnss:failures.${failure}`;
  }
  if (!isOnline) {
    return 'gnss:ntrip.offline';
  }
  return failure === 'unreachable'
    ? 'gnss:ntrip.unreachable'
    : 'gnss:failures.closed';
}
