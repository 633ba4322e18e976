import { refreshPurchases } from '../../app/src/store/actions/purchases';
import { booksChanged } from '../../app/src/store/books';
import { openStore } from '../../app/src/store/openStore';
import { settingsChanged } from '../../app/src/store/slices/settings';
import { createStandInStore } from '../../dev/standIns/appStore';
import { createMemoryStorage, createMemoryTokens, REGIONS } from '../../dev/standIns/memory';
import { NOW } from './records';
import { createFakeSyncClient } from './syncClient';

const LONGEST_WAIT_SAT_OUT = 10_000;
const never = () => new Promise(() => {});

/** Ticks a millisecond each time it is read. Short waits end at once, and long ones never. */
export function createFakeClock(start = NOW) {
  let moment = start;
  return {
    now: () => (moment += 1),
    set: (to) => (moment = to),
    idle: never,
    wait: jest.fn((milliseconds) => (milliseconds > LONGEST_WAIT_SAT_OUT ? never() : Promise.resolve())),
  };
}

function createFakeNotifier() {
  const notifier = {
    allowed: true,
    answer: true,
    shown: [],
    scheduled: [],
    isAllowed: async () => notifier.allowed,
    ask: jest.fn(async () => (notifier.allowed = notifier.answer)),
    show: async (alert) => notifier.shown.push(alert),
    schedule: async (alerts) => (notifier.scheduled = alerts),
    cancelAll: async () => (notifier.scheduled = []),
    onOpen(listener) {
      notifier.tap = ({ link }) => listener(link);
    },
  };
  return notifier;
}

/** `camera.lines` is the text that a photo holds, and `camera.report(code)` shows the scanner a barcode. */
export function createFakeServices({ region = 'US', delivery, ...overrides } = {}) {
  const clock = createFakeClock();
  const bought = new Map();
  const camera = { lines: [], isDenied: false };
  const photo = () => ({ uri: 'file:///photo.jpg', width: 800, height: 600 });

  function FakeBarcodeCamera({ onCode }) {
    Object.assign(camera, { report: onCode });
    return null;
  }

  return {
    clock,
    camera,
    readRegion: () => REGIONS[region],
    storage: createMemoryStorage(),
    tokens: createMemoryTokens(),
    syncClient: createFakeSyncClient(clock, delivery),
    purchases: createStandInStore({
      clock,
      storage: { getItem: async (key) => bought.get(key) ?? null, setItem: async (key, text) => bought.set(key, text) },
    }),
    recognizeText: async () => ({ ...photo(), quarterTurns: 0, lines: camera.lines }),
    photos: {
      take: async () => (camera.isDenied ? { isDenied: true } : photo()),
      choose: async () => photo(),
      discard: jest.fn(),
    },
    loadBarcodeCamera: () =>
      camera.isDenied ? Promise.reject(new Error('No camera')) : Promise.resolve({ default: FakeBarcodeCamera }),
    notifier: createFakeNotifier(),
    files: { pdfAction: 'Share PDF', share: jest.fn(), sharePdf: jest.fn(), pick: jest.fn() },
    openSystemSettings: jest.fn(),
    ...overrides,
  };
}

/** The real store on fake services, for a seller who is past onboarding and has these `books`. */
export async function openBooks({ books, plan = 'free', ...options } = {}) {
  const services = createFakeServices(options);
  const store = await openStore(services);
  await services.purchases.setPlan(plan);
  await store.dispatch(refreshPurchases());
  store.dispatch(settingsChanged({ onboarded: true }));
  store.dispatch(booksChanged(books));
  return { ...store, services };
}

export const fileOf = (text) => ({ size: text.length, text: async () => text });
