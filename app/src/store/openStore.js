import { configureStore } from '@reduxjs/toolkit';
import { dayOf } from '../domain/dates';
import { newInstall, rootReducer } from './books';
import { createAutosave } from './persistence/autosave';
import { createBookshelf } from './persistence/bookshelf';
import { sessionChanged } from './slices/session';

async function createStore(services) {
  const { storage, clock, readRegion } = services;
  const bookshelf = createBookshelf(storage);
  const saved = await bookshelf.load();

  const autosave = createAutosave({
    bookshelf,
    clock,
    onOutcome: (worked) => store.dispatch(sessionChanged({ saveFailed: !worked })),
  });
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { ...newInstall({ region: readRegion(), today: dayOf(clock.now()) }), ...saved },
    devTools: false,
    middleware: (defaults) =>
      defaults({
        // `jobs` holds what is under way, so that only one of each runs at a time.
        thunk: { extraArgument: { ...services, flush: autosave.flush, jobs: {} } },
        // Both walk the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.subscribe(() => autosave.update(store.getState()));
  return store;
}

const opened = new WeakMap();

/** The one store, shared by the app and the overnight check. If the books cannot be read, there is no store to write. */
export function openStore(services) {
  if (!opened.has(services)) {
    const opening = createStore(services);
    opening.catch(() => opened.delete(services));
    opened.set(services, opening);
  }
  return opened.get(services);
}
