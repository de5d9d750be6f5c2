import {
  contactLinks,
  initialsOf,
  readPlayerForm,
  searchPlayers,
  sortByName,
  sortByRating,
  stepRating,
} from '../../../src/roster/index.js';
import { makePlayer } from '../../support/clubs.js';

const ROSTER = [
  makePlayer('zoe Adams', { rating: 2.5, email: 'jam@example.com' }),
  makePlayer('Émile Østby', { rating: 4, phone: '(555) 010-1234' }),
  makePlayer('Guest 10'),
  makePlayer('Guest 2'),
  makePlayer('Eve Jansen', { rating: 4 }),
];
const names = (players) => players.map(({ name }) => name);

test('players sort as people sort them, or by effective rating', () => {
  expect(names(sortByName(ROSTER))).toEqual(['Émile Østby', 'Eve Jansen', 'Guest 2', 'Guest 10', 'zoe Adams']);
  expect(names(sortByRating(ROSTER, 2))).toEqual(['Émile Østby', 'Eve Jansen', 'zoe Adams', 'Guest 2', 'Guest 10']);
});

test.each([
  ['JA', ['zoe Adams', 'Eve Jansen']],
  ['ostby emile', ['Émile Østby']],
  ['Zoë', ['zoe Adams']],
  ['5550101', ['Émile Østby']],
  ['555-010 12', ['Émile Østby']],
  ['guest 2', ['Guest 2']],
  ['.*', []],
])('searching for %s', (query, expected) => expect(names(searchPlayers(ROSTER, query))).toEqual(expected));

test('the form needs only a name, takes a decimal comma, and asks a namesake for an initial', () => {
  expect(readPlayerForm({ name: ' Sam  R ', rating: '3,5' }, ROSTER)).toMatchObject({
    player: { name: 'Sam R', rating: 3.5, email: null, phone: null, notes: '' },
    errors: {},
  });
  expect(readPlayerForm({ name: 'eve  JANSEN' }, ROSTER).errors.name).toContain('Add an initial');
  expect(readPlayerForm({ name: 'eve jansen' }, ROSTER, 'id-Eve Jansen').errors).toEqual({});
  const bad = readPlayerForm({ name: '\u200b', rating: '0.9', email: 'a b@example.com', notes: 'x'.repeat(1001) }, []);
  expect(Object.keys(bad.errors)).toEqual(['name', 'rating', 'email', 'notes']);
});

test('a rating steps by tenths within its range, and from blank to the default', () => {
  expect([stepRating('3,2', 1, 3), stepRating('8', 1, 3), stepRating('1.0', -1, 3), stepRating('', 1, 3.5)]).toEqual([
    '3.3',
    '8.0',
    '1.0',
    '3.5',
  ]);
});

test('initials keep an emoji whole', () => {
  expect(['Ada van Quill', 'bo', '😀 Cy'].map(initialsOf)).toEqual(['AQ', 'B', '😀C']);
});

test.each([
  ['(555) 010-1234 ext. 5', 'tel:5550101234'],
  ['+44 (0)7700 900101', 'tel:+447700900101'],
  ['(+44) 7700 900101', 'tel:+447700900101'],
  ['0171/555 0199', 'tel:01715550199'],
  ['555 0101 / 555 0102', 'tel:5550101'],
  ['555 0101?body=hello', 'tel:5550101'],
  ['javascript:alert(1)', null],
  ['ask Bo', null],
])('the phone %s dials %s', (phone, link) => expect(contactLinks({ phone, email: null }).call).toBe(link));

test('an address cannot add headers to its link', () => {
  expect(contactLinks({ phone: null, email: 'a?bcc=x&y@example.com' }).email).toBe(
    'mailto:a%3Fbcc%3Dx%26y@example.com',
  );
});
