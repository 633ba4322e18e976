import { View } from 'react-native';
import AmountRow from '../../components/AmountRow';
import Banner from '../../components/Banner';
import BelowTheFold from '../../components/BelowTheFold';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

/** The month's profit and loss. `onOpen` gets the key of a line, to show what is behind it. */
export default function Statement({ report: { lines, net, totals, netWithShipping, foreignEntries }, onOpen }) {
  const format = useFormat();
  const rowOf = ({ key, name, amount }) => (
    <AmountRow
      key={key}
      strong={key === 'revenue'}
      label={name}
      value={format.money(amount)}
      onPress={() => onOpen(key)}
    />
  );

  return (
    <>
      <Card tight>
        {lines.filter(({ isShopWide }) => !isShopWide).map(rowOf)}
        <Divider dashed className="my-1" />
        <BelowTheFold>{lines.filter(({ isShopWide }) => isShopWide).map(rowOf)}</BelowTheFold>
        <Divider heavy className="my-1" />
        <AmountRow
          strong
          tall
          label="Net profit"
          value={format.profit(net, totals.isCeiling)}
          tone={net < 0 ? 'loss' : 'ink'}
        />
      </Card>
      {foreignEntries > 0 && (
        <Banner
          title={`${format.count(foreignEntries, 'ledger entry is', 'ledger entries are')} in another currency, and left out`}
        />
      )}
      <Card title="Outside the bottom line">
        <BelowTheFold>
          <View className="-my-2">
            <AmountRow
              label="Shipping difference"
              value={format.signedMoney(totals.shippingDifference)}
              onPress={() => onOpen('shippingDifference')}
            />
            <Text size="xs" tone="muted">
              What buyers paid for shipping less what the labels cost, where the label is known.
            </Text>
            <AmountRow tall label="Net profit with it" value={format.profit(netWithShipping, totals.isCeiling)} />
            <Divider />
            <AmountRow label="Payouts and other transfers" onPress={() => onOpen('outsideProfit')} />
          </View>
        </BelowTheFold>
      </Card>
    </>
  );
}
