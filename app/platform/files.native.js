import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const TYPES = {
  '.json': { mimeType: 'application/json', UTI: 'public.json' },
  '.csv': { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  '.pdf': { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

// Android's share sheet returns while the receiving app may still be reading the file.
const ANDROID_READING_TIME = 5 * 60 * 1000;

let hasSwept = false;

export function discardFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Shares a file that `fill` writes, then removes it. The first share also removes any that an earlier run left. */
async function shareTemporary(name, fill) {
  const outbox = new Directory(Paths.cache, 'outbox');
  if (!hasSwept && outbox.exists) outbox.delete();
  hasSwept = true;
  const folder = new Directory(outbox, String(Date.now()));
  folder.create({ intermediates: true, idempotent: true });

  const file = new File(folder, name);
  try {
    await fill(file);
    await shareAsync(file.uri, TYPES[file.extension]);
  } finally {
    if (Platform.OS === 'android') setTimeout(() => discardFile(file.uri), ANDROID_READING_TIME);
    else discardFile(file.uri);
  }
}

export const files = {
  pdfAction: 'Share PDF',

  share: ({ name, text }) => shareTemporary(name, (file) => file.write(text)),

  sharePdf: ({ name, html, paper }) =>
    shareTemporary(name, async (file) => {
      // Without `textZoom`, Android prints at the phone's text size, and the page overflows.
      const { uri } = await printToFileAsync({ html, width: paper.width, height: paper.height, textZoom: 100 });
      await new File(uri).move(file);
    }),

  async pick() {
    const [picked] = (await getDocumentAsync()).assets ?? [];
    if (!picked) return null;
    const copy = new File(picked.uri);
    return { size: copy.size, text: () => copy.text().finally(() => discardFile(picked.uri)) };
  },
};
