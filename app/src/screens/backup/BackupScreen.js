import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Hero from '../../components/Hero';
import { useAsk } from '../../components/overlay/DialogHost';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { dayOf } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';
import { useAllows } from '../../hooks/usePlan';
import { useTask } from '../../hooks/useTask';
import { keepRestore, shareBackup, shareProfitAndLossCsv, shareSalesCsv, undoRestore } from '../../store/actions/data';
import RestoreButton from './RestoreButton';

const SAVED_QUESTION = {
  title: 'Did you save the backup?',
  text: 'It protects your books only once it is somewhere other than this phone.',
  choices: [{ title: 'Yes, it is saved' }],
  cancel: 'No',
};

const UNDO_QUESTION = {
  title: 'Undo the restore?',
  text: 'The books from before it come back, and whatever you changed since is dropped.',
  choices: [{ title: 'Bring them back' }],
};

export default function BackupScreen() {
  const dispatch = useDispatch();
  const format = useFormat();
  const ask = useAsk();
  const lastBackupAt = useSelector((state) => state.settings.lastBackupAt);
  const restoredAt = useSelector((state) => state.beforeRestore?.at);
  const isComplete = useAllows('profitAndLoss');
  const { run, running, failure } = useTask();

  const task = (title, action) => ({
    title,
    busy: running === title,
    onPress: () => run(title, () => dispatch(action())),
  });
  const undoActions = [
    { title: 'Undo the restore', onPress: async () => (await ask(UNDO_QUESTION)) && dispatch(undoRestore()) },
    { title: 'Let them go', onPress: () => dispatch(keepRestore()) },
  ];

  return (
    <Screen title="Backup and export">
      <Hero
        title="Last backup"
        figure={lastBackupAt ? format.relativeDay(dayOf(lastBackupAt)) : 'None yet'}
        detail="There is no account, so keep a backup somewhere other than this device."
      />
      {restoredAt && (
        <Banner
          tone="info"
          title={`Restored: ${format.moment(restoredAt)}`}
          text="The books from before it are still here."
          actions={undoActions}
        />
      )}
      {failure && (
        <Banner
          isNews
          tone="loss"
          title="The file could not be shared"
          text="Check that the device has free space, and try again."
        />
      )}
      <Button icon="share-outline" {...task('Back up now', () => shareBackup(() => ask(SAVED_QUESTION)))} />
      <RestoreButton variant="tinted" icon="download-outline" />
      <Card title="For a spreadsheet">
        <Text tone="muted">{`CSV files in your number format.${isComplete ? '' : ' They leave out locked orders, and the profit and loss is this month’s bottom line.'}`}</Text>
        <Button variant="tinted" icon="receipt-outline" {...task('Export sales', shareSalesCsv)} />
        <Button variant="tinted" icon="wallet-outline" {...task('Export profit and loss', shareProfitAndLossCsv)} />
      </Card>
    </Screen>
  );
}
