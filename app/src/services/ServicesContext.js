import { createContext, use } from 'react';

/**
 * All that the app needs from outside. An entry point hands these to App; thunks get them as their third argument.
 *
 * @typedef {object} Services
 * @property {{ now(): number, idle(): Promise<void>, wait(ms: number, signal?: AbortSignal): Promise<void> }} clock
 * @property {() => { decimal, group, currency, country, uses24HourClock }} readRegion
 * @property {{ claim(onWaiting), keys(), getMany(keys), setMany(pairs), removeMany(keys) }} storage
 *   `claim` resolves once no other copy of the app has the books open.
 * @property {{ get(ref), set(ref, tokens), remove(ref) }} tokens
 * @property {import('./syncClient').SyncClient} syncClient
 * @property {import('./purchaseService').PurchaseService} purchases
 * @property {(uri, { quarterTurns, onProgress, signal }) => Promise<{ width, height, quarterTurns, lines }>} recognizeText
 * @property {{ take(), choose(), discard(photo) }} photos
 *   `take` and `choose` resolve to { uri, width, height }, to null when cancelled, or to { isDenied: true }.
 * @property {() => Promise<{ default: Function }>} loadBarcodeCamera A view with `onCode(text)` and `onUnavailable()`.
 * @property {{ isAllowed(), ask(), show(alert), schedule(alerts), cancelAll(), onOpen(listener) } | null} notifier
 *   Null where there are no system notifications. Alerts then appear in the app.
 * @property {{ share({ name, text }), sharePdf({ name, html, paper }), pdfAction, pick() }} files
 *   `share` resolves to true only where it knows that the file was saved.
 *   `pdfAction` says what `sharePdf` does here. `pick` resolves to { size, text() }, or null.
 * @property {(() => Promise<void>) | null} openSystemSettings
 */
export const ServicesContext = createContext(null);

export const useServices = () => use(ServicesContext);
