import { contentsOf, LARGEST_BACKUP_MB, readBackup } from '../../domain/backup';
import { dayOf } from '../../domain/dates';
import { listOf } from '../../domain/format';

const REFUSALS = {
  too_large: `It is over ${LARGEST_BACKUP_MB} MB, more than any backup that Layertally can hold.`,
  not_ours: 'It is not a Layertally backup.',
  cut_short: 'It is cut short or garbled, as happens when a download or copy stops partway.',
  newer: 'It comes from a newer version of Layertally. Update the app, then try again.',
  damaged: 'Part of it is missing or has been changed.',
};

export const refusalWords = (error) => ({
  title: 'That file was not restored',
  text: `${REFUSALS[error.reason] ?? 'It could not be opened.'} Nothing on this device was changed.`,
});

/** Lets the seller pick a backup, checks it, and says what it holds. Resolves to it once they agree, or to null. */
export async function chooseBackup({ files, ask, format, consequence }) {
  const file = await files.pick();
  if (!file) return null;
  const backup = await readBackup(file);

  const { sales, products, spoolTypes, parts, printers, expenses } = contentsOf(backup.books);
  const counts = {
    sale: sales,
    product: products,
    'spool type': spoolTypes,
    part: parts,
    printer: printers,
    expense: expenses,
  };
  const held = Object.entries(counts)
    .filter(([noun, count]) => count > 0 || noun === 'sale')
    .map(([noun, count]) => format.count(count, noun));
  const shop = backup.books.shop.name ? `, for ${backup.books.shop.name}` : '';
  const question = {
    title: `Restore the backup of ${format.longDay(dayOf(backup.createdAt))}?`,
    text: `It holds ${listOf(held)}${shop}. ${consequence}`,
    choices: [{ title: 'Restore' }],
  };
  return (await ask(question)) && backup;
}
