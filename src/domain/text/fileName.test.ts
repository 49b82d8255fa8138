import fc from 'fast-check';

import {createFileName} from './fileName';

it('reduces accents, punctuation and emoji to ASCII words', () => {
  expect(createFileName(['Łódź "A/B" <1> 🎯', 'Point 3'], 'png')).toBe('lodz-a-b-1-point-3.png');
});

it('keeps the last part after a long name', () => {
  expect(createFileName(['x'.repeat(500), 'page 2'], 'png')).toBe(`${'x'.repeat(40)}-page-2.png`);
});

it('uses a fallback when no part has a Latin letter or a digit', () => {
  expect(createFileName(['🎯', '../..'], 'json')).toBe('paintball.json');
});

it('returns a short name that needs no URL escaping for any text', () => {
  fc.assert(
    fc.property(fc.array(fc.string({unit: 'binary', maxLength: 300}), {maxLength: 20}), parts => {
      expect(createFileName(parts, 'json')).toMatch(/^[a-z0-9][a-z0-9-]{0,199}\.json$/);
    }),
    {seed: 1},
  );
});
