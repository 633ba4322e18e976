import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { MonthBars } from '../components/charts/MonthChart';
import Sheet from '../components/overlay/Sheet';
import { monthsIn, recordsIn } from '../domain/monthly';
import { earningsOf } from '../domain/profitPerHour';
import { totalsOf } from '../domain/totals';
import { FULL_SCREEN, STACKED } from '../navigation/routes';
import { SaleSheet } from '../screens/sales/NewSaleButton';
import { useServices } from '../services/ServicesContext';
import { selectListings, selectRecentProducts } from '../store/selectors/catalog';
import { selectPrinterCheck } from '../store/selectors/insights';
import { selectShopFees } from '../store/selectors/pricing';
import { whenIdle } from '../utils/whenIdle';

const screens = () => Object.values({ ...STACKED, ...FULL_SCREEN }).map(({ Screen }) => Screen);

/**
 * Once the first screen is up, idle moments load the other screens and add up past months. Nothing then waits on
 * first use, however long the history, and a browser that goes offline already has all the code.
 */
export function useWarmUp() {
  const store = useStore();
  const { clock } = useServices();

  useEffect(() => {
    const addUp = (month) => [totalsOf, earningsOf].map((work) => () => work(recordsIn(store.getState().sales, month)));
    return whenIdle(clock, [
      ...[Sheet, SaleSheet, ...screens(), MonthBars].map(({ preload }) => preload),
      ...monthsIn(store.getState().sales).reverse().flatMap(addUp),
      ...[selectRecentProducts, selectListings, selectPrinterCheck, selectShopFees].map(
        (select) => () => select(store.getState()),
      ),
    ]);
  }, [store, clock]);
}
