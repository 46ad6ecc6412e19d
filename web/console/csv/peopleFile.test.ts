import { DUNE_MOTORS } from '../../../dev/demo/duneMotors';
import { translator } from '../i18n/translator';
import { MAX_FILE_BYTES, readPeopleFile } from './peopleFile';
import { peopleSample } from './peopleSample';

const HEADER = 'Name,Email,Role,Location';
const SARA_ROW = 'سارة خليل,sara@dune.example,staff,Dubai showroom';
const SARA = {
  displayName: 'سارة خليل',
  email: 'sara@dune.example',
  role: 'staff',
  locationId: 'dubai',
};

const readBytes = (bytes: Uint8Array) => readPeopleFile(bytes, DUNE_MOTORS.locations);
const read = (...lines: string[]) => readBytes(Buffer.from(lines.join('\r\n')));
const manyRows = (length: number) =>
  Array.from({ length }, (_, n) => `P${n},p${n}@dune.example,,Dubai`);

it.each([
  ['a byte order mark', [`\uFEFF${HEADER}`, SARA_ROW]],
  ['semicolons', [HEADER, SARA_ROW].map((line) => line.replaceAll(',', ';'))],
  ['tabs', [HEADER, SARA_ROW].map((line) => line.replaceAll(',', '\t'))],
  ['other header case and spelling', ['FULL NAME, E-Mail Address ,role*,Branch', SARA_ROW]],
  ['Arabic headers', ['الاسم,البريد الالكتروني,الدور,الفرع', SARA_ROW]],
  ['blank rows', ['', HEADER, ',,,', SARA_ROW, ' ', '']],
  [
    'a title with commas above semicolons',
    ['Staff, Dubai, 2027', 'Name;Email;Branch', 'سارة خليل;sara@dune.example;Dubai'],
  ],
  [
    'other columns, in another order',
    ['No,Branch,Phone,Email,Name', '1,Dubai,050,sara@dune.example,سارة خليل'],
  ],
  [
    'first and last names apart',
    ['First name,Last name,Email,Branch', 'سارة,خليل,sara@dune.example,Dubai'],
  ],
  ['a repeated header', [HEADER, SARA_ROW, HEADER]],
  [
    'stray spaces and direction marks',
    [HEADER, '\u200F سارة\u00A0 خليل ,\u200Esara@dune.example\u00A0, staff,Dubai'],
  ],
])('reads a file with %s', (_what, lines) => {
  expect(read(...lines)).toMatchObject({ rows: [{ person: SARA }] });
});

it('numbers rows as the spreadsheet does', () => {
  expect(read('Staff list', '', HEADER, '', SARA_ROW)).toMatchObject({ rows: [{ row: 5 }] });
});

it('keeps the good rows around a bad one', () => {
  const { rows } = read(HEADER, 'Omar,omar,staff,Dubai', SARA_ROW);

  expect(rows).toMatchObject([{ row: 2, problem: 'bad_email' }, { person: SARA }]);
});

it('refuses the second row with an address, whatever its case', () => {
  const { rows } = read(HEADER, SARA_ROW, 'Sara,SARA@dune.example,admin,Dubai');

  expect(rows).toMatchObject([{ person: SARA }, { problem: 'repeated_email' }]);
});

it('takes 2,000 people', () => {
  expect(read(HEADER, ...manyRows(2000)).rows).toHaveLength(2000);
});

it.each([
  ['2,001 people', [HEADER, ...manyRows(2001)], { problem: 'too_many_people' }],
  ['no header', [SARA_ROW], { problem: 'no_header' }],
  ['a header alone', [HEADER], { problem: 'no_people' }],
  [
    'two email columns',
    ['Name,Email,Work email', SARA_ROW],
    { problem: 'repeated_column', row: 1 },
  ],
  [
    'a quote that would swallow the rows below',
    [HEADER, '"Omar,omar@dune.example', SARA_ROW],
    { problem: 'broken_quotes', row: 2 },
  ],
])('refuses a file with %s', (_what, lines, refusal) => {
  expect(read(...lines)).toEqual(refusal);
});

it("refuses Windows' Arabic code page, which would garble every name", () => {
  const sara = Buffer.from([0xd3, 0xc7, 0xd1, 0xc9]);

  expect(readBytes(Buffer.concat([Buffer.from(`${HEADER}\n`), sara]))).toEqual({
    problem: 'not_utf8',
  });
});

it('refuses a file that is too large', () => {
  expect(readBytes(new Uint8Array(MAX_FILE_BYTES + 1))).toEqual({ problem: 'too_large' });
});

it.each(['en', 'ar'])('reads its own sample in %s', (language) => {
  const { rows } = read(peopleSample(translator.getFixedT(language), 'Riyadh showroom'));

  expect(rows).toMatchObject([
    { person: { role: 'staff', locationId: 'riyadh' } },
    { person: { role: 'lead', locationId: 'riyadh' } },
  ]);
});
