import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

const LOCK = 'layertally-books';
// A page that is reloading lets go of the lock within this time.
const HANDOVER = 500;

const database = createStore('layertally', 'books');
let claimed = null;

/** Holds the lock until the tab closes. A second tab waits its turn, so it can never overwrite the first. */
function holdLock(onWaiting) {
  const waiting = setTimeout(onWaiting, HANDOVER);
  return new Promise((resolve, reject) => {
    navigator.locks.request(LOCK, () => new Promise(() => resolve())).catch(reject);
  }).finally(() => clearTimeout(waiting));
}

export const storage = {
  async claim(onWaiting) {
    await (claimed ??= holdLock(onWaiting));
    // Asks the browser not to clear the books when the disk runs low.
    navigator.storage.persist();
  },
  keys: () => keys(database),
  getMany: (wanted) => getMany(wanted, database),
  setMany: (pairs) => setMany(pairs, database),
  removeMany: (unwanted) => delMany(unwanted, database),
};
