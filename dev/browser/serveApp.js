import express from 'express';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { listenOnLoopback, stop, urlOf } from '../backend';
import { startWorkshop } from '../workshop';
import { webExportOf } from './exportApp';

/** Serves a web export on loopback, with its page at every path. `head()` is put into that page. */
export async function serveExport(folder, head = () => '') {
  const page = await readFile(path.join(folder, 'index.html'), 'utf8');
  const app = express()
    .use(express.static(folder, { index: false, maxAge: '1h' }))
    .use((_req, res) => res.send(page.replace('</head>', `${head()}</head>`)));
  const server = (await listenOnLoopback(0)).on('request', app);
  return { url: urlOf(server), close: () => stop(server) };
}

/** The dev entry's export with a workshop of its own. */
export async function serveDevApp({ hidesMenu = true, now } = {}) {
  const site = await serveExport(webExportOf('dev'), () => {
    const { relayUrl, controlsUrl } = workshop;
    return `<script>globalThis.workshop = ${JSON.stringify({ relayUrl, controlsUrl, hidesMenu })}</script>`;
  });
  const workshop = await startWorkshop({ appOrigin: site.url, now });
  return { url: site.url, workshop, close: () => Promise.all([site.close(), workshop.close()]) };
}
