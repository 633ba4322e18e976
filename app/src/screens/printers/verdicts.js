import { WINDOW_DAYS } from '../../domain/capacity';

const OPEN = { icon: 'help-circle', tone: 'warn' };
const YES = { icon: 'checkmark-circle', tone: 'brand', isAnswer: true };
const NO = { icon: 'close-circle', tone: 'gain', isAnswer: true };

/** The check's answer: { title, text?, icon, tone }. Only one that `isAnswer` gets a what-if and a note. */
export function verdictWords(check, words, format) {
  const at = check.load === null ? '' : `${words.load(check.load)}${check.window.untimed > 0 ? ' or more' : ''}`;
  const verdict = {
    yes: { ...YES, title: `Yes, you’re at ${at}` },
    no: { ...NO, title: `No, you’re at ${at}` },
    probably_not: { ...NO, title: `Probably not, at ${at}` },
    untimed: { ...OPEN, title: 'Can’t tell yet', text: 'Orders with no print time could change the answer.' },
    too_early: {
      ...OPEN,
      title: 'Too early to tell',
      text: `Your sales go back ${format.count(check.daysOfHistory, 'day')}. Check again in ${format.count(WINDOW_DAYS - check.daysOfHistory, 'day')}, when there are four whole weeks.`,
    },
    no_printers: {
      ...OPEN,
      title: 'Add your printers first',
      text: 'The check compares the hours that your sales need with the hours that your printers run.',
    },
    not_running: { ...OPEN, title: 'No printer ran in these weeks', text: 'Check each printer’s “Since when?” date.' },
    no_sales: {
      ...OPEN,
      title: 'No sales to go by',
      text: 'The check looks at the four weeks that ended yesterday. Log your sales, or connect your shop.',
    },
  }[check.verdict];

  // Printers added or retired since can turn the answer around.
  const isOverNow = check.hoursOver > 0;
  if (!verdict.isAnswer || isOverNow === (check.verdict === 'yes')) return verdict;
  const text = `You were at ${at}.`;
  return isOverNow ? { ...YES, title: 'From now on, yes', text } : { ...NO, title: 'Not any more', text };
}
