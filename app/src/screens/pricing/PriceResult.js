import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AmountRow from '../../components/AmountRow';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import MoneyBar from '../../components/charts/MoneyBar';
import Divider from '../../components/Divider';
import Hero from '../../components/Hero';
import { calculate } from '../../domain/calculator';
import { listOf, UNKNOWN } from '../../domain/format';
import { costParts } from '../../domain/receiptDetail';
import { useFormat } from '../../hooks/useFormat';
import { selectCatalog } from '../../store/selectors/basics';
import { selectShopFees } from '../../store/selectors/pricing';

const MISSING = {
  cost: 'Enter a weight, or scan your slicer',
  filamentPrice: 'Enter what your filament costs',
  margin: 'Enter your target margin',
  label: 'Enter the label cost, since shipping is free',
  readable: 'One of the numbers below can’t be read',
};

export const withoutPrice = ({ missing }) => MISSING[missing] ?? 'The margin and the fee rate come to 100% or more';

const useResult = () => calculate(useWatch(), useSelector(selectCatalog), useSelector(selectShopFees));

export function PriceHero() {
  const result = useResult();
  const format = useFormat();
  const { outcome, missing } = result;
  if (!outcome)
    return (
      <Hero
        aria-live="polite"
        title="Suggested price"
        figure={missing ? UNKNOWN : 'Margin not reachable'}
        detail={withoutPrice(result)}
      />
    );

  const { price, kept, feeTotal, cost, label } = outcome;
  const spent = [
    feeTotal > 0 && `${format.money(feeTotal)} fees`,
    label > 0 && `${format.money(label)} label`,
    `${format.money(cost)} cost`,
  ];
  return (
    <Hero
      aria-live="polite"
      title="Suggested price"
      figure={format.money(price)}
      detail={`Keep ${format.money(kept)} after ${listOf(spent.filter(Boolean))}`}
    />
  );
}

export function PriceWorking() {
  const { outcome, unit, fees } = useResult();
  const format = useFormat();
  if (!outcome) return null;

  const { price, kept, feeTotal, cost, label, keptWithOffsiteAds } = outcome;
  const spent = [{ name: 'Etsy fees', amount: feeTotal }, ...costParts(unit), { name: 'Label', amount: label }];
  return (
    <Card title="Where the price goes">
      <MoneyBar revenue={price} amounts={{ fees: feeTotal, cost, label, kept }} />
      <View>
        <AmountRow label="Price" value={format.money(price)} />
        {spent
          .filter(({ amount }) => amount > 0)
          .map(({ name, amount }) => (
            <AmountRow key={name} label={name} value={format.money(-amount)} />
          ))}
        <Divider heavy className="my-2" />
        <AmountRow strong label="You keep" value={format.money(kept)} />
      </View>
      {keptWithOffsiteAds !== null && (
        <Banner
          tone={keptWithOffsiteAds < 0 ? 'loss' : 'info'}
          icon="megaphone"
          title={`An Offsite Ads order would leave ${format.money(keptWithOffsiteAds)}`}
          text={`Etsy takes ${format.percent(fees.offsiteRate)} of an order that came through one of its ads.`}
        />
      )}
    </Card>
  );
}

/** It carries the price, which stays in sight while the fields lower down are typed in. */
export function SaveButton({ onPress }) {
  const { outcome, missing } = useResult();
  const format = useFormat();
  return (
    <Button
      title={
        outcome
          ? `Save as product · ${format.money(outcome.price)}`
          : missing
            ? 'Save as product'
            : 'Margin not reachable'
      }
      onPress={onPress}
    />
  );
}
