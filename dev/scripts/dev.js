import { spawn } from 'node:child_process';
import path from 'node:path';
import { listenOnLoopback, stop, urlOf } from '../backend';
import { EXPO, EXPO_ENV } from '../browser/exportApp';
import { startWorkshop } from '../workshop';

const USUAL_PORT = 8081;

async function freeAddress() {
  const probe = await listenOnLoopback(process.env.PORT ?? USUAL_PORT).catch(() => listenOnLoopback(0));
  const address = new URL(urlOf(probe));
  await stop(probe);
  return address;
}

export async function main(args) {
  const { origin, port } = await freeAddress();
  const { relayUrl, controlsUrl, etsyUrl } = await startWorkshop({ appOrigin: origin });

  const expo = spawn(process.execPath, [EXPO, 'start', '--port', port, ...args], {
    cwd: path.join(__dirname, '..'),
    stdio: 'inherit',
    env: { ...EXPO_ENV, EXPO_NO_METRO_LAZY: '1', EXPO_PUBLIC_WORKSHOP: JSON.stringify({ relayUrl, controlsUrl }) },
  });
  expo.on('exit', (code) => process.exit(code ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));

  console.log(
    `\nStand-in Etsy: ${etsyUrl}\nRelay: ${relayUrl}\n\nOpen Layertally at ${origin}\nThe first load takes about a minute.\n`,
  );
}
