import { useState } from 'react';
import { useSelector } from 'react-redux';
import AmountRow from '../../components/AmountRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import MonthChart from '../../components/charts/MonthChart';
import Locked from '../../components/Locked';
import MonthStepper from '../../components/MonthStepper';
import Screen from '../../components/Screen';
import { addMonths } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';
import { useAllows } from '../../hooks/usePlan';
import { selectThisMonth } from '../../store/selectors/basics';
import {
  selectFirstMonth,
  selectMonthReport,
  selectTwelveMonths,
  selectYearTotal,
} from '../../store/selectors/finances';
import ProfitHero from './ProfitHero';
import Statement from './Statement';

/** The last month of the twelve, counted back from this one, that hold a month. */
const endOfChart = (month, last) => (month > addMonths(last, -12) ? last : endOfChart(month, addMonths(last, -12)));

function YearCard({ month, thisMonth, onChoose }) {
  const format = useFormat();
  const year = month.slice(0, 4);
  const first = useSelector(selectFirstMonth);
  const reports = useSelector((state) => selectTwelveMonths(state, endOfChart(month, thisMonth)));
  const total = useSelector((state) => selectYearTotal(state, year));
  const bars = reports.map((report) => ({
    month: report.month,
    amount: report.month < first ? null : report.net,
    isCeiling: report.totals.isCeiling,
  }));

  return (
    <Card>
      <MonthStepper month={month} first={first} last={thisMonth} onChange={onChoose} />
      <MonthChart title="Net profit by month" months={bars} chosen={month} onChoose={onChoose} />
      <AmountRow
        strong
        label={thisMonth.startsWith(year) ? `${year} so far` : `All of ${year}`}
        value={format.profit(total.net, total.isCeiling)}
      />
    </Card>
  );
}

export default function FinancesScreen({ navigation }) {
  const thisMonth = useSelector(selectThisMonth);
  const isItemized = useAllows('profitAndLoss');
  const [chosen, setChosen] = useState(null);
  const month = (isItemized && chosen) || thisMonth;
  const report = useSelector((state) => selectMonthReport(state, month));

  return (
    <Screen
      title="Finances"
      right={
        <Button variant="text" icon="card-outline" title="Expenses" onPress={() => navigation.navigate('Expenses')} />
      }
    >
      <ProfitHero report={report} />
      {isItemized ? (
        <>
          <YearCard month={month} thisMonth={thisMonth} onChoose={setChosen} />
          <Statement report={report} onOpen={(line) => navigation.navigate('ReportLine', { month, line })} />
        </>
      ) : (
        <Locked feature="profitAndLoss" />
      )}
    </Screen>
  );
}
