import { useSelector } from 'react-redux';
import { capacityWords, TO_SELLER } from '../../domain/capacityWords';
import { useFormat } from '../../hooks/useFormat';
import { selectPrinterCheck } from '../../store/selectors/insights';
import { verdictWords } from './verdicts';

export const MOST_ADDED = 500;

/** The check with `count` printers added, its sentences, and its verdict. */
export function usePrinterCheck(count) {
  const check = useSelector((state) => selectPrinterCheck(state, count));
  const format = useFormat();
  const words = capacityWords(check, format, TO_SELLER);
  return { check, words, verdict: verdictWords(check, words, format) };
}
