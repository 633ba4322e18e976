import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Meter from '../../components/Meter';
import { useAsk } from '../../components/overlay/DialogHost';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { connectShop, disconnectShop, dismissShopProblem, switchShop } from '../../store/actions/connection';
import { adoptPayoutCurrency, syncShop } from '../../store/actions/sync';
import { selectShop } from '../../store/selectors/basics';
import { problemWords } from './problemWords';

function FirstSyncProgress({ done, total }) {
  const format = useFormat();
  return (
    <Card title="Reading your shop">
      <Meter label="Sync progress" share={total ? done / total : 0} />
      <Text tone="muted">
        {total
          ? `Order ${format.number(done)} of ${format.number(total)}, newest first`
          : 'Asking Etsy for your orders'}
      </Text>
    </Card>
  );
}

function OtherShop({ name, current }) {
  const dispatch = useDispatch();
  const ask = useAsk();
  const question = {
    title: `Switch to ${name}?`,
    text: `The orders and fees of ${current} will be removed from this device. Your products, stock and manual sales stay.`,
    choices: [{ title: 'Remove them and switch', variant: 'danger' }],
  };
  const actions = [
    { title: `Keep ${current}`, onPress: () => dispatch(dismissShopProblem()) },
    { title: `Switch to ${name}`, onPress: async () => (await ask(question)) && dispatch(switchShop()) },
  ];
  return (
    <Banner
      isNews
      title="That is a different shop"
      text={`You signed in to ${name}, and these books hold ${current}. Two shops are never mixed.`}
      actions={actions}
    />
  );
}

function OtherCurrency({ currency }) {
  const dispatch = useDispatch();
  const books = useFormat().currency;
  function accept() {
    dispatch(adoptPayoutCurrency(currency));
    dispatch(syncShop());
  }
  const actions = [
    { title: `Switch to ${currency}`, onPress: accept },
    { title: 'Disconnect', onPress: () => dispatch(disconnectShop({ removeOrders: true })) },
  ];
  return (
    <Banner
      isNews
      title={`Your shop pays out in ${currency}`}
      text={`Your books are in ${books}. Switching relabels the amounts that you typed, without converting them.`}
      actions={actions}
    />
  );
}

/** Whatever the connection needs the seller to know just now. */
export default function ShopStatus() {
  const dispatch = useDispatch();
  const format = useFormat();
  const shop = useSelector(selectShop);
  const progress = useSelector((state) => state.session.syncProgress);
  const problem = useSelector((state) => state.session.shopProblem);

  if (problem?.reason === 'other_shop') return <OtherShop name={problem.name} current={shop.name} />;
  if (problem?.reason === 'other_currency') return <OtherCurrency currency={problem.currency} />;
  if (problem) {
    const action = problem.isSignIn
      ? { title: 'Dismiss', onPress: () => dispatch(dismissShopProblem()) }
      : { title: 'Try now', onPress: () => dispatch(syncShop()) };
    return <Banner isNews {...problemWords(problem, format)} actions={problem.retryAt ? [] : [action]} />;
  }
  if (shop.state === 'expired') {
    const actions = [{ title: 'Reconnect', onPress: () => dispatch(connectShop()) }];
    return (
      <Banner
        isNews
        title="Reconnect your shop"
        text="Etsy has ended Layertally’s access. New orders will arrive once you sign in again."
        actions={actions}
      />
    );
  }
  return progress && (!shop.since || shop.cursor) ? <FirstSyncProgress {...progress} /> : null;
}
