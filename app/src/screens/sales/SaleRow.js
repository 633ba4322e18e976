import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import Badge from '../../components/Badge';
import ItemPicture from '../../components/ItemPicture';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Wrap from '../../components/Wrap';
import { toneOfProfit } from '../../constants/tones';
import { UNKNOWN } from '../../domain/format';
import { receiptOf } from '../../domain/receipt';
import { saleTitle } from '../../domain/saleList';
import { useFormat } from '../../hooks/useFormat';
import { selectToday } from '../../store/selectors/basics';
import { attentionBadge, refundBadge, SOURCE_BADGES } from './saleBadges';

const LOCKED = { label: 'Locked', icon: 'lock-closed', tone: 'muted' };

function figuresOf(sale, format) {
  if (sale.locked) return { right: <Badge {...LOCKED} /> };
  const { net, revenue, isCeiling, rateUnknown } = receiptOf(sale);
  if (rateUnknown) return { value: UNKNOWN, note: 'not converted' };
  return {
    value: format.signedMoney(net),
    valueTone: toneOfProfit(net, isCeiling),
    note: isCeiling ? 'at most' : `of ${format.money(revenue)}`,
  };
}

export const SalePicture = ({ sale: { lines } }) => <ItemPicture id={lines[0].spoolTypeId ?? lines[0].productId} />;

export default memo(function SaleRow({ sale, withDay }) {
  const navigation = useNavigation();
  const format = useFormat();
  const title = useSelector((state) => saleTitle(sale, state.catalog));
  const isToday = useSelector(selectToday) === sale.day;
  const when = withDay && !isToday ? format.relativeDay(sale.day) : format.time(sale.at);
  const source = SOURCE_BADGES[sale.source];
  const flags = [refundBadge(sale), attentionBadge(sale)].filter(Boolean);

  return (
    <Row
      left={<SalePicture sale={sale} />}
      title={title}
      spoken={[source.label, when, ...flags.map(({ label }) => label), sale.locked && LOCKED.label]}
      onPress={() => navigation.navigate('Receipt', { saleId: sale.id })}
      {...figuresOf(sale, format)}
    >
      <Wrap tight>
        <Badge {...source} />
        <Text size="xs" tone="muted">
          {when}
        </Text>
        {flags.map((flag) => (
          <Badge key={flag.label} {...flag} />
        ))}
      </Wrap>
    </Row>
  );
});
