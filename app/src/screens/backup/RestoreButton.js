import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useAsk } from '../../components/overlay/DialogHost';
import { useNotify } from '../../components/overlay/NoticeHost';
import { useFormat } from '../../hooks/useFormat';
import { useTask } from '../../hooks/useTask';
import { useServices } from '../../services/ServicesContext';
import { restoreBackup } from '../../store/actions/data';
import { chooseBackup, refusalWords } from './chooseBackup';

export default function RestoreButton(props) {
  const dispatch = useDispatch();
  const { files } = useServices();
  const format = useFormat();
  const ask = useAsk();
  const notify = useNotify();
  const hasBooks = useSelector((state) => state.settings.onboarded);
  const { run, running, failure } = useTask();

  async function restore() {
    const backup = await chooseBackup({
      files,
      ask,
      format,
      consequence: hasBooks ? 'It replaces what is on this device, and you can undo that.' : '',
    });
    if (!backup) return;
    await dispatch(restoreBackup(backup));
    notify('Backup restored');
  }

  return (
    <>
      <Button title="Restore a backup" busy={Boolean(running)} onPress={() => run('restore', restore)} {...props} />
      {failure && <Banner isNews tone="loss" {...refusalWords(failure.error)} />}
    </>
  );
}
