import i18next from 'i18next';

import {markRightToLeft} from './markRightToLeft';

const MIXED_TEXT = 'Plot A موجود على هذا الهاتف.';

beforeAll(() => i18next.init());

test('marks an Arabic sentence that starts with a Latin name', async () => {
  await i18next.changeLanguage('ar');
  expect(markRightToLeft(MIXED_TEXT)).toBe(`\u200f${MIXED_TEXT}`);
});

test('leaves coordinates unmarked in Arabic', async () => {
  await i18next.changeLanguage('ar');
  expect(markRightToLeft('E 482 310.42')).toBe('E 482 310.42');
});

test('leaves an English sentence with an Arabic name unmarked', async () => {
  await i18next.changeLanguage('en');
  expect(markRightToLeft('Delete عمود?')).toBe('Delete عمود?');
});

test('keeps a count with its Arabic noun after a Latin item', async () => {
  await i18next.changeLanguage('ar');
  expect(markRightToLeft('HDOP 0.6 · 21 قمرًا')).toBe(
    '\u200fHDOP 0.6، \u200f21 قمرًا',
  );
});

test('separates Persian numbers with a comma', async () => {
  await i18next.changeLanguage('fa');
  expect(markRightToLeft('۱ از ۵ · ۰')).toBe('\u200f۱ از ۵، \u200f۰');
});
