import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { prepareBarcodeReader } from './barcodeReader';
import { clock } from './clock';
import { consent } from './consent';
import { files } from './files';
import { notifier } from './notifier';
import { photos } from './photos';
import { purchases } from './purchases';
import { recognizeText } from './recognizeText';
import { readRegion } from './region';
import { createRelayClient } from './relayClient';
import { storage } from './storage';
import { tokens } from './tokens';

/** The real services, as src/services/ServicesContext.js describes them. */
export const createServices = ({ relayUrl } = Constants.expoConfig.extra) => ({
  clock,
  readRegion,
  storage,
  tokens,
  syncClient: createRelayClient({ relayUrl, consent }),
  purchases,
  recognizeText: (uri, options) => recognizeText(uri, options),
  photos,
  loadBarcodeCamera: () => prepareBarcodeReader().then(() => import('./BarcodeCamera')),
  notifier,
  files,
  openSystemSettings: Platform.OS === 'web' ? null : () => openSettings(),
});
