import { createStore, del, get, set } from 'idb-keyval';

// A browser has no keychain. A database of their own keeps the tokens out of the books and of every copy of them.
const database = createStore('layertally-tokens', 'tokens');

export const tokens = {
  get: (ref) => get(ref, database),
  set: (ref, pair) => set(ref, pair, database),
  remove: (ref) => del(ref, database),
};
