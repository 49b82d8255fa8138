import {readdirSync} from 'node:fs';

import {dependencies} from '../../../../package.json';
import {collectLicenses} from '../../../../scripts/licenses/collectLicenses';
import licenses from './licenses.json';

const FONT_DIRECTORIES = [
  'assets/fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
];

it('equals the output of `npm run licenses` for the installed packages', () => {
  expect(licenses).toEqual(collectLicenses());
});

it('lists every dependency of package.json', () => {
  expect(licenses.libraries.map(library => library.name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

it('lists the family of every font file', () => {
  const fontFamilies = FONT_DIRECTORIES.flatMap(directory => readdirSync(directory))
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => fileName.split(/[-.]/)[0]);

  expect(new Set(licenses.fonts.map(font => font.name.replaceAll(' ', '')))).toEqual(new Set(fontFamilies));
});
