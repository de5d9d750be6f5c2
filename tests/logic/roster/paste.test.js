import { planPaste } from '../../../src/roster/index.js';

const read = (text) =>
  planPaste(text, []).rows.map(({ player, reason, unsure }) =>
    reason
      ? reason
      : `${unsure ? '? ' : ''}${[player.name, player.rating, player.email, player.phone].filter(Boolean).join(' | ')}`,
  );

test.each([
  [
    'numbering, slots and invisible marks',
    '1. Ada Quill 3.5\n2)\u2060 \u200eBo Tran\n3.\n4 - Cy (4)\n5. ___\n#6 Di\n7. open',
    ['Ada Quill | 3.5', 'Bo Tran', 'Cy | 4', 'Di'],
  ],
  ['bullets', '• Ada - 3,5\n- Bo: 4\n* Cy, 2.5\n✅ Di\n1️⃣ Ed', ['Ada | 3.5', 'Bo | 4', 'Cy | 2.5', 'Di', 'Ed']],
  ['a word processor’s list', '1.\tAda Quill\n2.\tBo Tran 4.0', ['Ada Quill', 'Bo Tran | 4']],
  [
    'chat around a list',
    'Tuesday at seven\n1. Ada\n2. Bo\n3. Cy\nSee you there',
    ['? Tuesday at seven', 'Ada', 'Bo', 'Cy', '? See you there'],
  ],
  ['a heading over plain names', 'Who is in?\nAda\nSam 2\nAnne-Marie', ['? Who is in?', 'Ada', 'Sam 2', 'Anne-Marie']],
  ['one line', 'Ada 3,5, Bo, Cy 4.0; Di', ['Ada | 3.5', 'Bo', 'Cy | 4', 'Di']],
  ['cells with a header', 'Rating\tName\n3,5\tAda', ['Ada | 3.5']],
  [
    'cells without one',
    '1\tAda Quill\t555 0101\t3.5\tada@example.com\n2\tBo Tran\t\t4\t',
    ['Ada Quill | 3.5 | ada@example.com | 555 0101', 'Bo Tran | 4'],
  ],
  ['cells with the name in two', 'Ada\tQuill\t3.5\nBo\tvan Tran\t', ['Ada Quill | 3.5', 'Bo van Tran']],
  [
    'commas with contact details',
    'Ada Quill, ada@example.com\nBo Tran, bo@example.com',
    ['Ada Quill | ada@example.com', 'Bo Tran | bo@example.com'],
  ],
  ['bad lines', '1. Ada 9.5\n2. Bo\n3. bo', [expect.stringContaining('1.0 to 8.0'), 'Bo', 'The same name is in row 2']],
])('%s', (_, text, expected) => expect(read(text)).toEqual(expected));

test('a paste with no name, or with too many, is refused', () => {
  expect(planPaste('1.\n2.\n', []).refusal).toContain('No names');
  expect(planPaste('Ada\n'.repeat(2001), []).refusal).toContain('2,000 rows');
});
