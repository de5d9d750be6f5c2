import { readFileSync } from 'node:fs';
import { activeSessionOf } from '../../../src/club/lookups.js';
import * as engine from '../../../src/engine/index.js';
import { openStorage } from '../../../src/services/storage/gateway.js';
import { makePlayers, playSession, storedClub } from '../../support/clubs.js';
import { MemoryStore } from '../../support/memoryStore.js';
import { reopen } from '../../support/reopen.js';

const players = makePlayers(5);
const session = playSession(players, { courts: 1 });
const STORED = storedClub({ players, sessions: [session], settings: { defaultRating: 4 } });
const keptValues = (store) =>
  Object.entries(store.snapshot()).flatMap(([key, value]) => (key.includes('.kept.') ? value : []));

test.each([
  ['players', '[{"id":'],
  ['players', ''],
  ['players', 'null'],
  ['players', '[{"id":"x","name":7}]'],
  ['groups', '{}'],
  ['sessions', JSON.stringify([{ ...session, participants: [] }])],
  ['sessions', JSON.stringify([session, { ...session, id: 'second' }])],
  ['formatVersion', 'one'],
])('damaged %s (%#) is reported, left alone, and kept aside on request', async (name, text) => {
  const store = new MemoryStore({ ...STORED, [name]: text });
  const storage = await openStorage(store);
  expect(storage).toEqual({ problems: [{ name, cause: 'damaged' }], setAside: expect.any(Function) });
  expect(store.traffic.written).toBe(0);

  await storage.setAside();
  expect(keptValues(store)).toEqual(name === 'players' ? [STORED.groups, text] : [text]);
  expect((await reopen(store)).club.settings.defaultRating).toBe(4);
});

test('a newer format is not read, and all of it is kept aside', async () => {
  const newer = { ...STORED, formatVersion: '2' };
  const store = new MemoryStore(newer);
  const { problems, setAside } = await openStorage(store);
  expect(problems.map(({ cause }) => cause)).toEqual(Array(5).fill('newer'));
  await setAside();
  expect(keptValues(store).sort()).toEqual(Object.values(newer).sort());
  expect((await reopen(store)).club.players).toEqual([]);
});

test.each([
  ['cannot be read', 'x'.repeat(2_100_000)],
  ['has no room to be copied', 'x'.repeat(1_000_000)],
])('a value that %s stays where it is, and its collection moves', async (_, text) => {
  const store = new MemoryStore({ ...STORED, players: text });
  store.capacity = store.used + 10_000;
  await (await openStorage(store)).setAside();
  const { club, save } = await openStorage(store);
  expect(await save({ ...club, players })).toBe(true);
  expect(store.snapshot().players).toBe(text);
  expect((await reopen(store)).club.players).toEqual(players);
});

test('a store that is down offers only a retry, which then opens everything', async () => {
  const store = new MemoryStore(STORED);
  store.unreadableKeys = new Set(Object.keys(STORED));
  expect((await openStorage(store)).setAside).toBeNull();
  store.unreadableKeys.clear();
  expect((await openStorage(store)).club.players).toEqual(players);
});

test('a damaged archive entry is counted, and left alone', async () => {
  const store = new MemoryStore({ ...STORED, 'sessions.archive.x': '{"version":2}' });
  expect(await (await openStorage(store)).survey()).toMatchObject({ summaries: [], unreadable: 1 });
  expect(store.traffic.written).toBe(0);
});

test('a field that this version does not know survives a save', async () => {
  const store = new MemoryStore(storedClub({ players: [{ ...players[0], hand: 'left' }] }));
  const { club, save } = await openStorage(store);
  await save({ ...club, players: [...club.players, players[1]] });
  expect((await reopen(store)).club.players[0].hand).toBe('left');
});

// Never regenerate this fixture: it stands for data on people's phones.
test('format version 1 opens whole, and its session plays on', async () => {
  const saved = JSON.parse(readFileSync('tests/fixtures/format-1.json', 'utf8'));
  const { club, history } = await reopen(new MemoryStore(saved));
  for (const name of ['players', 'groups', 'settings', 'sessions']) expect(club[name]).toEqual(JSON.parse(saved[name]));
  expect(history.map(({ rounds }) => rounds.length)).toEqual([3, 0, 2]);
  expect(engine.sessionStats(history[0]).reduce((sum, { wins }) => sum + wins, 0)).toBe(12);
  expect(engine.countedRounds(engine.confirmRound(activeSessionOf(club)))).toHaveLength(4);
});
