import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import IconTile from '../../components/IconTile';
import { useAsk } from '../../components/overlay/DialogHost';
import Row from '../../components/Row';
import { statusOf } from '../../domain/receipt';
import { saleTitle } from '../../domain/saleList';
import { amountText } from '../../domain/stock';
import { useFormat } from '../../hooks/useFormat';
import { undoMovement } from '../../store/actions/stock';

const EVENTS = {
  added: ({ amount }) => (amount > 0 ? ['add', 'gain', 'Added'] : ['remove', 'muted', 'Taken out']),
  recounted: () => ['scale', 'info', 'Recounted'],
  sold: ({ source }) => [
    'receipt',
    'brand',
    { pending: 'Still to ship', shipped: source.shippedAt && 'Shipped' }[statusOf(source)] ?? 'Sold',
  ],
  restored: () => ['return-down-back', 'gain', 'Back from a sale'],
  printed: ({ source }) => ['cube', 'info', `Printed ${source.qty} × ${source.name}`],
  failed: ({ source }) => ['close-circle', 'loss', `Failed ${source.qty} × ${source.name}`],
};

/** One stock movement. A sale opens its receipt, and anything that the seller logged can be taken back. */
export default function HistoryRow({ item, event }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const format = useFormat();
  const ask = useAsk();
  const { kind, amount, counts, source } = event;
  const at = Number.isFinite(event.effectiveAt) ? event.effectiveAt : event.at;
  const sold = useSelector((state) => source.lines && saleTitle(source, state.catalog));
  const [icon, tone, title] = EVENTS[kind](event);

  async function takeBack() {
    const question = {
      title: 'Remove this entry?',
      text: `${title}, ${format.moment(at)}. Stock is counted again without it.`,
      choices: [{ title: 'Remove', variant: 'danger' }],
    };
    if (await ask(question)) dispatch(undoMovement(source));
  }

  return (
    <Row
      left={<IconTile icon={icon} tone={tone} />}
      title={title}
      detail={[sold, format.moment(at)].filter(Boolean).join('\n')}
      value={`${kind === 'recounted' ? '= ' : amount > 0 ? '+' : ''}${amountText(item, amount, format)}`}
      valueTone={counts ? 'ink' : 'muted'}
      note={!counts && 'before the count'}
      onPress={source.lines ? () => navigation.navigate('Receipt', { saleId: source.id }) : takeBack}
    />
  );
}
