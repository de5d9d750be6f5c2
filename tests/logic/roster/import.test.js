import { readFileSync } from 'node:fs';
import { planImport } from '../../../src/roster/index.js';
import { makePlayer, makePlayers } from '../../support/clubs.js';

const fixture = (name) => new TextDecoder().decode(readFileSync(`tests/fixtures/${name}`));
const playersOf = (text, options) => planImport(text, [], options).rows.map(({ player, reason }) => player ?? reason);
const person = (name, fields) => ({ name, rating: null, email: null, phone: null, notes: '', ...fields });

const CLUB = [
  person('Inès Moreau', {
    rating: 3.5,
    email: 'ines@example.com',
    phone: '+33 6 55 01 02 03',
    notes: 'Left-handed, early games',
  }),
  person('Tom Okafor', { rating: 4.1, email: 'tom@example.com', phone: '(555) 010-1234' }),
  person('Wren Park', { notes: 'New in March' }),
  person('Jürgen Voß', { rating: 2.8, phone: '0171 555 0199' }),
];

test.each(['club.csv', 'club-semicolons.csv', 'club-titled.tsv', 'club-address-book.csv', 'club-form.csv'])(
  '%s gives the same players',
  (name) => {
    expect(playersOf(fixture(name))).toEqual(CLUB);
  },
);

test.each([
  ['one column', 'Name\nAda\nBo', [person('Ada'), person('Bo')]],
  ['a title like a heading', 'Players\nName\nAda', [person('Ada')]],
  ['as many commas as semicolons', 'name;rating\nAda;3,5', [person('Ada', { rating: 3.5 })]],
  ['mixed line endings', 'name\r\nAda\nBo\rCy', [person('Ada'), person('Bo'), person('Cy')]],
  ['a name beside a surname', 'Name,Surname\nAda,Quill', [person('Ada Quill')]],
  [
    'singles beside doubles',
    'name,singles,doubles\nAda,4.5,3.5\nBo,4.0,NR',
    [person('Ada', { rating: 3.5 }), person('Bo')],
  ],
  ['a spreadsheet’s float', 'name,rating\nAda,3.2999999999999998', [person('Ada', { rating: 3.3 })]],
  ['a numbered heading', 'name,Phone no.\nAda,555', [person('Ada', { phone: '555' })]],
])('%s', (_, text, expected) => expect(playersOf(text)).toEqual(expected));

test('each bad row gives its number as a spreadsheet shows it, and its cause', () => {
  const text = `Title\n\nname,rating,email\n"Ada\nQuill",8.1\n,3\nBo,3.25\n\nCy,,cy@\nADA  quill\n${'x'.repeat(81)}\nDi,3,5,x\nZo\ufffd`;
  expect(planImport(text, []).rows.map(({ line, reason }) => [line, reason])).toEqual([
    [4, 'A rating is a number from 1.0 to 8.0 (found “8.1”)'],
    [5, 'A name is required'],
    [6, 'A rating goes in steps of 0.1 (found “3.25”)'],
    [8, 'An e-mail address looks like name@example.com (found “cy@”)'],
    [9, 'The same name is in row 4'],
    [10, expect.stringContaining('at most 80 characters')],
    [11, expect.stringContaining('more cells than the header')],
    [12, expect.stringContaining('CSV UTF-8')],
  ]);
});

test('ratings off the steps can be rounded, but not into range', () => {
  const ratings = playersOf('name,rating\nA,3.847\nB,3.25\nC,8.04', { roundRatings: true }).map(
    (row) => row.rating ?? row,
  );
  expect(ratings).toEqual([3.8, 3.3, expect.stringContaining('1.0 to 8.0')]);
});

test('a match ignores case, spacing and Unicode form, lists its changes, and never erases', () => {
  const stored = makePlayer('Inès O’Neil', { rating: 3, phone: '555', notes: 'Knee' });
  const [matched, other] = planImport("name,rating,phone\nINE\u0300S\u00a0 o'neil,3.5,\nInes O’Neil,,", [stored]).rows;
  expect(matched).toMatchObject({
    status: 'matched',
    playerId: stored.id,
    player: person('Inès O’Neil', { rating: 3.5, phone: '555', notes: 'Knee' }),
    changes: [{ field: 'rating', from: 3, to: 3.5 }],
  });
  expect(other.status).toBe('new');
});

test.each([
  ['unknown headings', 'Wer;Stärke\nAda;3,5', true],
  ['no header', 'Ada;3,5', false],
])('with %s, the columns come back to be chosen', (_, text, hasHeader) => {
  const { refusal, columns } = planImport(text, []);
  expect(refusal).toContain('No name column');
  expect(columns).toMatchObject({ hasHeader, samples: ['Ada', '3,5'] });
  expect(playersOf(text, { columns: { ...columns, fields: ['name', 'rating'] } })).toEqual([
    person('Ada', { rating: 3.5 }),
  ]);
});

const decoded = (...parts) => new TextDecoder().decode(Buffer.concat(parts.map((part) => Buffer.from(part))));
const namesUpTo = (count) => `name\n${Array.from({ length: count }, (_, i) => `Guest ${i}`).join('\n\n')}`;

test.each([
  ['empty', ' \n,,\n'],
  ['header but no players', 'name,rating\n'],
  ['row 3 is not closed', 'name,notes\nAda,\nBo,"Knee\nCy,'],
  ['UTF-16', decoded(Buffer.from('\ufeffname\nAda', 'utf16le'))],
  ['UTF-16', decoded(Buffer.from('name\nAda', 'utf16le').swap16())],
  ['workbook', decoded('PK', [3, 4, 20, 0])],
  ['workbook', decoded([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1])],
  ['picture', decoded([0x89], 'PNG\r\n')],
  ['picture', decoded([0xff, 0xd8, 0xff, 0xe0, 0, 16], 'JFIF')],
  ['PDF', '%PDF-1.7'],
  ['larger than 1 MB', `name\n${'é'.repeat(530_000)}`],
  ['more than 2,000 rows', namesUpTo(2001)],
  ['more than 500 columns', `name${','.repeat(500)}\nAda`],
])('a refusal names its cause: %s', (cause, text) => expect(planImport(text, []).refusal).toContain(cause));

test('2,000 rows are taken, unless the roster would pass a limit', () => {
  expect(planImport(namesUpTo(2000), []).rows).toHaveLength(2000);
  const many = Array.from({ length: 3001 }, (_, i) => makePlayer(`Member ${i}`));
  expect(planImport(namesUpTo(2000), many).refusal).toContain('at most 5,000 players');
  const wordy = makePlayers(1300).map((player) => ({ ...player, notes: 'x'.repeat(1000) }));
  expect(planImport(namesUpTo(2000), wordy).refusal).toContain('1.8 MB');
});
