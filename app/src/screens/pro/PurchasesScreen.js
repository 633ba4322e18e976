import { useSelector } from 'react-redux';
import AmountRow from '../../components/AmountRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Hero from '../../components/Hero';
import Screen from '../../components/Screen';
import { allows, FREE_ORDERS_A_MONTH, FREE_SCANS, isPro, PLAN_NAMES, scansLeft } from '../../domain/plan';
import { useOpenPaywall } from '../../hooks/usePlan';
import { selectEntitlement } from '../../store/selectors/basics';
import { useRestorePurchases } from './useRestorePurchases';

const TERMS = {
  none: 'Manual sales, spools, the calculator and backups are always free.',
  trial: 'It becomes the yearly plan unless you cancel in your store account.',
  yearly: 'It renews each year unless you cancel in your store account.',
  lifetime: 'Yours for good, with all future Pro features.',
};

export default function PurchasesScreen() {
  const entitlement = useSelector(selectEntitlement);
  const openPaywall = useOpenPaywall();
  const restorePurchases = useRestorePurchases();
  const scans = scansLeft(entitlement);

  return (
    <Screen title="Purchases">
      <Hero title="Your plan" figure={PLAN_NAMES[entitlement.pro]} detail={TERMS[entitlement.pro]} />
      <Card tight>
        <AmountRow
          tall
          label="Shop orders"
          value={allows(entitlement, 'allOrders') ? 'All' : `The first ${FREE_ORDERS_A_MONTH} each month`}
        />
        <AmountRow
          tall
          label="Slicer scans"
          value={Number.isFinite(scans) ? `${scans} of ${FREE_SCANS} left` : 'Unlimited'}
        />
      </Card>
      {entitlement.pro !== 'lifetime' && (
        <Button title={isPro(entitlement) ? 'See lifetime Pro' : 'See Pro'} onPress={() => openPaywall()} />
      )}
      <Button variant="tinted" title="Restore purchases" onPress={restorePurchases} />
    </Screen>
  );
}
