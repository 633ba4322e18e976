import { useState } from 'react';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import MonthChart from '../../components/charts/MonthChart';
import Chips from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import Hero from '../../components/Hero';
import IconTile from '../../components/IconTile';
import MonthStepper from '../../components/MonthStepper';
import Row from '../../components/Row';
import RowGroup, { groupedList } from '../../components/RowGroup';
import Screen, { ListScreen } from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import { FEWEST_HOURS_COMPARED, isComparable } from '../../domain/profitPerHour';
import { useFormat } from '../../hooks/useFormat';
import { useOpenTab } from '../../navigation/useOpenTab';
import { selectMonthlyEarnings, selectProductRanking } from '../../store/selectors/insights';
import { useFixLine } from '../listings/useFixLine';
import { usePrinterCheck } from '../printers/usePrinterCheck';
import ChangeCard from './ChangeCard';
import EarnerRow from './EarnerRow';

const LONGER_PERIODS = [
  { value: 3, label: '3 months' },
  { value: 12, label: '12 months' },
];

function PrinterVerdict({ onPress }) {
  const { verdict } = usePrinterCheck();
  return (
    <RowGroup>
      <Row
        left={<IconTile icon="speedometer" tone={verdict.tone} />}
        title="Do you need another printer?"
        detail={verdict.title}
        onPress={onPress}
      />
    </RowGroup>
  );
}

function LeftOut({ earnings: { leftOut, lineLeftOut } }) {
  const format = useFormat();
  const fixLine = useFixLine();
  if (leftOut === 0) return null;
  return (
    <Banner
      title={`${format.count(leftOut, 'sale is', 'sales are')} left out, for lack of a cost or a print time`}
      onPress={lineLeftOut && (() => fixLine(lineLeftOut))}
    />
  );
}

function MonthHero({ earnings }) {
  const format = useFormat();
  const { month, perHour, net, hours, ceilings } = earnings;
  const basis =
    perHour === null ? 'No costed and timed sales' : `${format.money(net)} over ${format.hours(hours, 1)} of printing`;
  const caveat =
    perHour !== null && !isComparable(earnings) ? `. Under ${FEWEST_HOURS_COMPARED} hours, so not compared.` : '';
  return (
    <Hero
      title={`${format.month(month, 'MMMM')} profit per print hour${ceilings > 0 ? ', at most' : ''}`}
      figure={format.money(perHour)}
      detail={basis + caveat}
    />
  );
}

export default function InsightsScreen({ navigation }) {
  const months = useSelector(selectMonthlyEarnings);
  const format = useFormat();
  const openTab = useOpenTab();
  const [chosenMonth, setChosenMonth] = useState(null);
  const [monthCount, setMonthCount] = useState(3);
  const [isSlowestFirst, setIsSlowestFirst] = useState(false);
  const { earnings, rows } = useSelector((state) => selectProductRanking(state, monthCount));
  const chosen = months.find(({ month }) => month === chosenMonth) ?? months.findLast(({ minutes }) => minutes > 0);
  const printerVerdict = <PrinterVerdict onPress={() => navigation.navigate('PrinterCheck')} />;

  if (!chosen) {
    return (
      <Screen title="Insights">
        <LeftOut earnings={earnings} />
        <EmptyState
          icon="trending-up"
          tone="gain"
          title="No print hours yet"
          text="Profit per hour needs sales of products that have a cost and a print time."
        >
          <Button title="Go to products" onPress={() => openTab('Products')} />
        </EmptyState>
        {printerVerdict}
      </Screen>
    );
  }

  const bars = months.map((each) => ({ month: each.month, amount: each.perHour, isFaint: !isComparable(each) }));
  const list = {
    ...groupedList(isSlowestFirst ? [...rows].reverse() : rows, (row) => (
      <EarnerRow row={row} best={rows[0].perHour} />
    )),
    initialNumToRender: 2,
    ListEmptyComponent: <Text tone="muted">Nothing with a cost and a print time sold in this period.</Text>,
  };

  return (
    <ListScreen title="Insights" list={list}>
      <MonthHero earnings={chosen} />
      <LeftOut earnings={chosen} />
      <Card>
        <MonthStepper
          month={chosen.month}
          first={months[0].month}
          last={months.at(-1).month}
          onChange={setChosenMonth}
        />
        <MonthChart
          title="Profit per print hour by month"
          months={bars}
          chosen={chosen.month}
          onChoose={setChosenMonth}
        />
      </Card>
      <ChangeCard month={chosen.month} />
      {printerVerdict}
      <SectionTitle
        title="By product"
        className="mt-1"
        aside={
          rows.length > 0 && (
            <Text tone="muted">{`Average ${format.profit(earnings.perHour, earnings.ceilings > 0)} / hour`}</Text>
          )
        }
      />
      <Chips
        fill
        label="Period"
        options={[{ value: 1, label: format.month(months.at(-1).month, 'MMMM') }, ...LONGER_PERIODS]}
        value={monthCount}
        onChange={setMonthCount}
      />
      {rows.length > 1 && (
        <Button
          variant="text"
          icon="swap-vertical"
          title={isSlowestFirst ? 'Show best earners first' : 'Show slow earners first'}
          onPress={() => setIsSlowestFirst(!isSlowestFirst)}
          className="-my-2 self-start"
        />
      )}
      {rows.length > 0 && earnings.net <= 0 && (
        <Banner
          tone="loss"
          title="These sales made no profit"
          text="There is no average worth matching. Work out prices that cover your costs."
          onPress={() => navigation.navigate('Calculator')}
        />
      )}
      {earnings.leftOut !== chosen.leftOut && <LeftOut earnings={earnings} />}
    </ListScreen>
  );
}
