import Papa from 'papaparse';

import { writeCsv } from './writeCsv';

const readBack = (text: string) => Papa.parse(text, { delimiter: ',', newline: '\r\n' }).data;

it('opens with the mark by which Excel knows UTF-8', () => {
  expect([...Buffer.from(writeCsv([['ليلى']])).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it('keeps Arabic, commas, quotes and line breaks inside their cell', () => {
  const rows = [['ليلى الحربي', 'X-Trail, "white"\n2026']];

  expect(readBack(writeCsv(rows))).toEqual(rows);
});

it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '  =1+1', '＝1+1', '=1+1\nmore'])(
  'turns the formula %j into text',
  (cell) => {
    expect(readBack(writeCsv([[cell]]))).toEqual([[`'${cell}`]]);
  },
);

it('defuses a formula after a semicolon, where some Excels start a new cell', () => {
  expect(readBack(writeCsv([['Sam;=1+1']]))).toEqual([["Sam;'=1+1"]]);
});
