import { expect, it } from 'vitest';

import { parsePhotoCsv } from '../photoCsv';

const HEADER = 'file,lat,lon,credit,license';

it.each([
  ['commas and quotes', `${HEADER}\na.jpg,38.5,-120.25,"Peña, J.",CC0`],
  ['a byte order mark and CRLF', `\ufeff${HEADER}\r\na.jpg,38.5,-120.25,"Peña, J.",CC0\r\n`],
  ['semicolons and decimal commas', 'file;lat;lon;credit;license\na.jpg;38,5;−120,25;Peña, J.;CC0'],
  ['exponents', `${HEADER}\na.jpg,3.85E+01,-1.2025E+02,"Peña, J.",CC0`],
  ['a title and empty rows', `Photos,,,,\n\n${HEADER}\n,,,,\na.jpg,38.5,-120.25,"Peña, J.",CC0`],
  [
    'other headers',
    'Licence\tLongitude\tLatitude\tNotes\tCredit\tFile name\nCC0\t-120.25\t38.5\t\tPeña, J.\ta.jpg',
  ],
])('reads a file with %s', (_name, text) => {
  expect(parsePhotoCsv(Buffer.from(text))).toMatchObject([
    { file: 'a.jpg', lat: 38.5, lon: -120.25, credit: 'Peña, J.', license: 'CC0' },
  ]);
});

it.each([
  ['file,lat,lon\na.jpg,38,-120', 'no header row'],
  [`${HEADER}\na.jpg,-120,38,Jo,CC0`, 'row 2: lat is "-120"'],
  [`${HEADER}\na.jpg,38,,Jo,CC0`, 'row 2: lon is ""'],
  [`${HEADER}\na.jpg,38,-120,,CC0`, 'row 2: credit is ""'],
  [`${HEADER}\na.jpg,38,-120,Doe, Jo,CC0`, 'row 2 has more cells'],
  [`${HEADER}\na.jpg,38,-120,"Jo,CC0`, 'row 2: Quoted field unterminated'],
])('refuses %j with "%s"', (text, expectedMessage) => {
  expect(() => parsePhotoCsv(Buffer.from(text))).toThrow(expectedMessage);
});

it('refuses a file that is not UTF-8', () => {
  const bytes = Buffer.from(`${HEADER}\na.jpg,38,-120,Peña,CC0`, 'latin1');

  expect(() => parsePhotoCsv(bytes)).toThrow('utf-8');
});
