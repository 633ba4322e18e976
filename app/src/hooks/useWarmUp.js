import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { MonthBars } from '../components/charts/MonthChart';
import Sheet from '../components/overlay/Sheet';
import { monthsIn, recordsIn } from '../domain/monthly';
import { earningsOf } from '../domain/profitPerHour';
import { totalsOf } from '../domain/totals';
import { FULL_SCREEN, STACKED, TAB_ROOTS } from '../navigation/routes';
import { SaleSheet } from '../screens/sales/NewSaleButton';
import { useServices } from '../services/ServicesContext';

const screens = () => Object.values({ ...TAB_ROOTS, ...STACKED, ...FULL_SCREEN }).map(({ Screen }) => Screen);

/**
 * Once the first screen is up, idle moments load the other screens and add up past months. Nothing then waits on
 * first use, however long the history, and a browser that goes offline already has all the code.
 */
export function useWarmUp() {
  const store = useStore();
  const { clock } = useServices();

  useEffect(() => {
    const addUp = (month) => [totalsOf, earningsOf].map((work) => () => work(recordsIn(store.getState().sales, month)));
    const steps = [
      ...[Sheet, SaleSheet, ...screens(), MonthBars].map(({ preload }) => preload).filter(Boolean),
      ...monthsIn(store.getState().sales).reverse().flatMap(addUp),
    ];

    async function work() {
      while (steps.length > 0) {
        await clock.idle();
        // A step that fails is done again when it is needed, and reported there.
        await Promise.allSettled([steps.shift()?.()]);
      }
    }
    work();
    return () => steps.splice(0);
  }, [store, clock]);
}
