import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useAsk } from '../../components/overlay/DialogHost';
import Screen from '../../components/Screen';
import { createFormat, numberStyleFor } from '../../domain/format';
import { useTask } from '../../hooks/useTask';
import { useServices } from '../../services/ServicesContext';
import { booksFromBackup } from '../../store/actions/data';
import { createBookshelf } from '../../store/persistence/bookshelf';
import { chooseBackup, refusalWords } from './chooseBackup';

const CAUSES = {
  newer: 'They were saved by a newer version of Layertally. Update the app to open them.',
  damaged: 'Part of the saved data is damaged.',
};
const FOR_GOOD = 'What is on this device is replaced for good, so save the raw data first.';
const START_OVER = {
  title: 'Start with empty books?',
  text: FOR_GOOD,
  choices: [{ title: 'Erase and start over', variant: 'danger' }],
};

/** Shown in place of the app when the books cannot be read. Nothing is written unless the seller chooses it here. */
export default function RecoveryScreen({ error, onRetry }) {
  const { storage, files, readRegion } = useServices();
  const ask = useAsk();
  const { run, running, failure } = useTask();
  const task = (name, work) => ({ busy: running === name, onPress: () => run(name, work) });

  async function replaceWith(books) {
    await createBookshelf(storage).save(books);
    onRetry();
  }

  async function restore() {
    const backup = await chooseBackup({
      files,
      ask,
      format: createFormat({ numberStyle: numberStyleFor(readRegion()) }),
      consequence: FOR_GOOD,
    });
    if (backup) await replaceWith(booksFromBackup(backup));
  }
  const salvage = async () =>
    files.share({ name: 'Layertally raw data.json', text: await createBookshelf(storage).salvage() });
  const startOver = async () => (await ask(START_OVER)) && replaceWith({});

  return (
    <Screen title="Layertally" isRoot>
      <EmptyState
        icon="warning"
        tone="loss"
        title="Your books could not be opened"
        text={`${CAUSES[error.reason] ?? 'The device’s storage did not answer.'} Nothing has been changed or deleted.`}
      >
        <Button title="Try again" onPress={onRetry} />
        <Button variant="tinted" title="Save the raw data" {...task('salvage', salvage)} />
        <Button variant="tinted" title="Restore a backup" {...task('restore', restore)} />
        {error.reason === 'damaged' && <Button variant="text" title="Start over" {...task('startOver', startOver)} />}
      </EmptyState>
      {failure && (
        <Banner
          isNews
          tone="loss"
          {...(failure.name === 'restore'
            ? refusalWords(failure.error)
            : { title: 'That did not work. Restart the device, and try again.' })}
        />
      )}
    </Screen>
  );
}
