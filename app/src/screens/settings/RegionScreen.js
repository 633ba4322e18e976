import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card';
import Chips from '../../components/Chips';
import { useAsk } from '../../components/overlay/DialogHost';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { COMMON_CURRENCIES, NUMBER_STYLES } from '../../domain/format';
import { selectHasAmounts, selectSettings } from '../../store/selectors/basics';
import { settingsChanged } from '../../store/slices/settings';

const named = (values) => values.map((value) => ({ value, label: value }));
const STYLES = [{ value: null, label: 'As my region' }, ...named(Object.keys(NUMBER_STYLES))];

export default function RegionScreen() {
  const dispatch = useDispatch();
  const ask = useAsk();
  const { numberStyle, currency } = useSelector(selectSettings);
  const hasAmounts = useSelector(selectHasAmounts);
  const isSetByShop = useSelector((state) => Boolean(state.shop.currency));
  const regional = useSelector((state) => state.session.region.currency);

  async function changeCurrency(code) {
    const question = {
      title: `Keep your books in ${code}?`,
      text: `What you typed is relabeled, not converted: 20 ${currency} becomes 20 ${code}.`,
      choices: [{ title: `Switch to ${code}` }],
    };
    if (code !== currency && (!hasAmounts || (await ask(question)))) dispatch(settingsChanged({ currency: code }));
  }

  return (
    <Screen title="Numbers and currency">
      <Card title="Number format">
        <Chips
          label="Number format"
          options={STYLES}
          value={numberStyle}
          onChange={(value) => dispatch(settingsChanged({ numberStyle: value }))}
        />
        <Text tone="muted">
          It also decides whether a typed or scanned “12,345” is twelve thousand, or twelve and a bit.
        </Text>
      </Card>
      <Card title="Currency">
        {isSetByShop ? (
          <Text tone="muted">{`Your books are in ${currency}, which your shop pays out in. That stays for as long as its orders are here.`}</Text>
        ) : (
          <Chips
            label="Currency"
            options={named([...new Set([regional, ...COMMON_CURRENCIES, currency])])}
            value={currency}
            onChange={changeCurrency}
          />
        )}
      </Card>
    </Screen>
  );
}
