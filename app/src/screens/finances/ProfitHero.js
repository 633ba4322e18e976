import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Hero from '../../components/Hero';
import { firstDayOf, lastDayOf } from '../../domain/dates';
import { gapsIn, openOrdersText } from '../../domain/totals';
import { useFormat } from '../../hooks/useFormat';
import { useOpenPaywall } from '../../hooks/usePlan';
import { useOpenTab } from '../../navigation/useOpenTab';
import { selectWaitingListings } from '../../store/selectors/catalog';
import LinkPrompt from '../listings/LinkPrompt';

function detailOf({ totals, net, margin }, format) {
  if (totals.count === 0) return net === 0 ? 'No sales yet' : 'No sales yet, only costs';
  const sales = totals.locked > 0 ? openOrdersText(totals, format) : format.count(totals.count, 'sale');
  const kept =
    net < 0 || margin === null ? 'On sales' : `Kept ${totals.isCeiling ? 'at most ' : ''}${format.percent(margin)}`;
  return `${kept} of ${format.money(totals.revenue)} · ${sales}`;
}

/** A month's bottom line, and under it whatever keeps that from being exact. Home and Finances both show this. */
export default function ProfitHero({ report, aside }) {
  const format = useFormat();
  const openTab = useOpenTab();
  const openPaywall = useOpenPaywall();
  const { month, totals, net } = report;
  const hasLinksToMake = useSelector(selectWaitingListings) > 0;
  const allGaps = gapsIn(totals, format);
  const costGap = hasLinksToMake ? allGaps.find(({ filter }) => filter === 'needsCost') : undefined;
  const gaps = allGaps.filter((gap) => gap !== costGap);

  return (
    <>
      <Hero
        title={`${format.month(month, 'MMMM')} net profit${totals.isCeiling ? ', at most' : ''}`}
        figure={format.money(net)}
        detail={detailOf(report, format)}
        aside={aside}
      />
      {totals.locked > 0 && (
        <Banner
          tone="brand"
          title={format.count(totals.locked, 'order is locked', 'orders are locked')}
          text="The figure above counts only open sales, and no shop-wide costs."
          onPress={() => openPaywall('allOrders')}
        />
      )}
      <LinkPrompt text={costGap?.text} />
      {gaps.map(({ filter, text }) => (
        <Banner
          key={text}
          title={text}
          onPress={() => openTab('Sales', { filter, from: firstDayOf(month), to: lastDayOf(month) })}
        />
      ))}
    </>
  );
}
