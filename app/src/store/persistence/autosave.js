import { createPersistoid } from 'redux-persist';

const RETRY_AFTER = 15_000;

/**
 * Saves the state as it changes, and tells `onOutcome` whether each save worked. It uses redux-persist's writer alone,
 * since its reader starts empty after a failed read and would then save that over the books.
 */
export function createAutosave({ bookshelf, clock, onOutcome }) {
  let unsaved = null;
  let saving = Promise.resolve();
  let isRetryDue = false;

  async function saveLatest() {
    const books = unsaved;
    if (!books) return;
    try {
      await bookshelf.save(books);
      if (unsaved === books) unsaved = null;
      onOutcome(true);
    } catch {
      onOutcome(false);
      retryLater();
    }
  }

  const save = () => (saving = saving.then(saveLatest));

  async function retryLater() {
    if (isRetryDue) return;
    isRetryDue = true;
    await clock.wait(RETRY_AFTER);
    isRetryDue = false;
    save();
  }

  const persistoid = createPersistoid({
    key: 'books',
    blacklist: ['session'],
    serialize: false,
    storage: {
      setItem(_key, books) {
        unsaved = { ...books };
        return save();
      },
    },
  });

  return {
    update: persistoid.update,
    /** Resolves to whether everything is now saved. */
    async flush() {
      await persistoid.flush();
      await save();
      return unsaved === null;
    },
  };
}
