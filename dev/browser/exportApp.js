import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.join(__dirname, '../..');
export const EXPO = require.resolve('expo/bin/cli');

/** Keeps Expo off the network, and out of the test mode that Jest sets. */
export const EXPO_ENV = {
  ...process.env,
  NODE_ENV: undefined,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const runExpo = (entry, args) =>
  promisify(execFile)(process.execPath, [EXPO, ...args], {
    cwd: path.join(ROOT, entry),
    env: EXPO_ENV,
    maxBuffer: 1e8,
  });

export const webExportOf = (entry) => path.join(ROOT, entry, 'dist/web');

/** Makes a production web build of the `app` or the `dev` entry. Set REUSE_EXPORT to keep the last one. */
export async function exportWeb(entry) {
  if (!process.env.REUSE_EXPORT) await runExpo(entry, ['export', '--platform', 'web', '--output-dir', 'dist/web']);
  return webExportOf(entry);
}
