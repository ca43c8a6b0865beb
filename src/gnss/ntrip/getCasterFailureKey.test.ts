import {getCasterFailureKey} from './getCasterFailureKey';

it('blames the missing connection for an unreachable caster', () => {
  expect(getCasterFailureKey('unreachable', false)).toBe('gnss:ntrip.offline');
});

it('reports the refusal of a caster on a network without internet', () => {
  expect(getCasterFailureKey('unauthorized', false)).toBe(
    'gnss:failures.unauthorized',
  );
});
