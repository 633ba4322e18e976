import { getDocumentAsync } from 'expo-document-picker';

// Long enough for the browser to have started the download.
const DOWNLOAD_TIME = 60_000;

let printFrame = null;

export const discardFile = (uri) => URL.revokeObjectURL(uri);

export const files = {
  pdfAction: 'Print or save as PDF',

  async share({ name, text }) {
    const href = URL.createObjectURL(new Blob([text]));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => discardFile(href), DOWNLOAD_TIME);
    return true;
  },

  /** The browser's print dialog also saves a PDF, and names it after the page's title. */
  async sharePdf({ name, html }) {
    printFrame?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      title: name,
      srcdoc: html,
    });
    frame.style.cssText = 'position: fixed; visibility: hidden';
    printFrame = frame;
    await new Promise((resolve) => document.body.appendChild(frame).addEventListener('load', resolve));
    await frame.contentDocument.fonts.ready;
    frame.contentWindow.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow.print();
  },

  pick: async () => (await getDocumentAsync({ base64: false })).assets?.[0].file ?? null,
};
