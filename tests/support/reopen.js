import { historyOf } from '../../src/club/history.js';
import { openStorage } from '../../src/services/storage/gateway.js';
import { MemoryStore } from './memoryStore.js';

/** What the app would show if it started now on a copy of this store: { club, history, problems }, history oldest first. */
export async function reopen(store) {
  const storage = await openStorage(new MemoryStore(store.snapshot()));
  if (storage.problems) return storage;
  const { club } = storage;
  const summaries = historyOf(club.sessions, (await storage.survey()).summaries).reverse();
  const read = ({ id }) => club.sessions.find((session) => session.id === id) ?? storage.readArchived(id);
  return { club, history: await Promise.all(summaries.map(read)) };
}
