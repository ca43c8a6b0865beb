import {isStorageFullError} from './UserError';

it('recognises a full disk on iOS, whose message is translated', () => {
  const error = Object.assign(new Error('Nicht genügend Speicherplatz.'), {
    code: 'NSCocoaErrorDomain:640',
  });

  expect(isStorageFullError(error)).toBe(true);
});

it('does not take another iOS file error for a full disk', () => {
  const error = Object.assign(new Error('Die Datei existiert nicht.'), {
    code: 'NSCocoaErrorDomain:4',
  });

  expect(isStorageFullError(error)).toBe(false);
});
