// The dev entry: the real app and services, with the stand-in store handed in and the relay pointed at the stand-in Etsy.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { startBackgroundWork } from '../app/platform/background';
import { createServices } from '../app/platform/services';
import DevApp from './menu/DevApp';
import { createDevTools } from './menu/devTools';
import { createStandInStore } from './standIns/appStore';

// An exported build is told its addresses by the page that serves it.
const { relayUrl, controlsUrl } = globalThis.workshop ?? JSON.parse(process.env.EXPO_PUBLIC_WORKSHOP);

const real = createServices({ relayUrl });
const samplePhotos = [];
const orSample = (pick) => async () => samplePhotos.pop() ?? pick();

const services = {
  ...real,
  purchases: createStandInStore({ storage: AsyncStorage, clock: real.clock }),
  photos: { ...real.photos, take: orSample(real.photos.take), choose: orSample(real.photos.choose) },
};
const tools = createDevTools({ services, controlsUrl, samplePhotos });

startBackgroundWork(services);
registerRootComponent(() => <DevApp services={services} tools={tools} />);
