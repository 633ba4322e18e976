import { useDispatch } from 'react-redux';
import { useAsk } from '../../components/overlay/DialogHost';
import { useFormat } from '../../hooks/useFormat';
import { correctPastSales, countCorrections } from '../../store/actions/sales';

/** After a link or a cost changes, offers to correct the past sale lines that `isChosen`. It is silent if none differ. */
export function useCorrectionOffer() {
  const dispatch = useDispatch();
  const ask = useAsk();
  const format = useFormat();

  return async (isChosen) => {
    const count = dispatch(countCorrections(isChosen));
    const question = {
      title: 'Correct past sales too?',
      text: 'Past sales keep the cost that they were recorded with. Correct them only if that was a mistake, such as a wrong link or a typing slip.',
      choices: [{ title: `Correct ${format.count(count, 'past sale')}`, variant: 'tinted' }],
      cancel: 'Only new sales',
    };
    if (count > 0 && (await ask(question))) dispatch(correctPastSales(isChosen));
  };
}
