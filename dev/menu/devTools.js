import { Image, Platform } from 'react-native';
import { latestSummaries } from '../../app/src/domain/alerts';
import { deleteAllData } from '../../app/src/store/actions/data';
import { runOvernightCheck, saveNow } from '../../app/src/store/actions/lifecycle';
import { refreshPurchases } from '../../app/src/store/actions/purchases';
import { syncShop } from '../../app/src/store/actions/sync';
import { booksChanged } from '../../app/src/store/books';
import { openStore } from '../../app/src/store/openStore';
import { selectFormat } from '../../app/src/store/selectors/basics';
import { inboxFilled } from '../../app/src/store/slices/alerts';
import { sessionChanged } from '../../app/src/store/slices/session';
import { SLICER_SAMPLES } from './slicerSamples';

/** What the dev menu can do, as { loadSample, groups: { heading: { label: action } } }. */
export function createDevTools({ services, controlsUrl, samplePhotos }) {
  const dispatch = async (action) => (await openStore(services)).dispatch(action);

  async function control(name, body = {}) {
    const request = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
    return (await fetch(`${controlsUrl}/${name}`, request)).json();
  }

  const thenSync = (name, body) => async () => {
    await control(name, body);
    await dispatch(sessionChanged({ shopProblem: null }));
    dispatch(syncShop());
  };

  async function setPlan(plan) {
    await services.purchases.setPlan(plan);
    await dispatch(refreshPurchases());
  }

  async function loadSample(plan) {
    const { books, tokens } = await control('sample', { plan });
    await services.storage.claim(() => {});
    await dispatch(deleteAllData());
    await setPlan(plan);
    await services.tokens.set(books.shop.tokenRef, tokens);
    await dispatch(booksChanged(books));
    await dispatch(saveNow());
  }

  /** Also delivers the latest summaries at once, in place of waiting for 8 AM. */
  async function checkOvernight() {
    await runOvernightCheck(services);
    const [state, at] = [(await openStore(services)).getState(), services.clock.now()];
    const arrived = latestSummaries(state, state.settings.alerts, at, selectFormat(state));
    await (services.notifier
      ? Promise.all(arrived.map(services.notifier.show))
      : dispatch(inboxFilled({ arrived, at })));
  }

  const storeAnswers = (outcome) => () => Object.assign(services.purchases, { outcome });
  const nextPhotoIs = (file) => async () => {
    const uri = URL.createObjectURL(await (await fetch(`/slicer-samples/${file}`)).blob());
    Image.getSize(uri, (width, height) => samplePhotos.splice(0, 1, { uri, width, height }));
  };

  const groups = {
    'Replace the books with': {
      'Sample shop, Free': () => loadSample('free'),
      'Sample shop, Pro': () => loadSample('pro'),
    },
    'Switch the plan to': { Free: () => setPlan('free'), Pro: () => setPlan('pro') },
    'Make happen': { 'A new order': thenSync('order'), 'The overnight check': checkOvernight },
    'Etsy answers with': {
      'Its data': thenSync('etsy', { fault: null }),
      'A server error': thenSync('etsy', { fault: 'server_error' }),
      'Quota reached': thenSync('etsy', { fault: 'daily_quota' }),
      Garbage: thenSync('etsy', { fault: 'malformed' }),
      'Access revoked': thenSync('revoke'),
    },
    'A purchase': {
      Succeeds: storeAnswers('success'),
      'Is cancelled': storeAnswers('cancelled'),
      Fails: storeAnswers('failed'),
      'Finds no store': storeAnswers('offline'),
    },
    ...(Platform.OS === 'web' && {
      'The next slicer photo is': Object.fromEntries(SLICER_SAMPLES.map(({ name, file }) => [name, nextPhotoIs(file)])),
    }),
  };
  return { loadSample, groups };
}
