import { useState } from 'react';
import { View } from 'react-native';
import AmountRow from '../../components/AmountRow';
import Banner from '../../components/Banner';
import BelowTheFold from '../../components/BelowTheFold';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Meter from '../../components/Meter';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { topProducts } from '../../domain/capacity';
import { useFormat } from '../../hooks/useFormat';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useFixLine } from '../listings/useFixLine';
import PrinterSheet from './PrinterSheet';
import { usePrinterCheck } from './usePrinterCheck';
import VerdictCard from './VerdictCard';
import WeeklyHours from './WeeklyHours';
import WhatIfCard from './WhatIfCard';

const PRODUCTS_SHOWN = 5;

const WithBoldFigures = ({ text }) => (
  <Text>
    {text.split(/(\d(?:\S*\d)?)/).map((piece, at) =>
      at % 2 ? (
        <Text key={at} weight="bold">
          {piece}
        </Text>
      ) : (
        piece
      ),
    )}
  </Text>
);

function ProductHours({ check }) {
  const format = useFormat();
  return (
    <Card title="What fills the printers">
      {topProducts(check, PRODUCTS_SHOWN, format).map(({ id, name, hours, share }) => (
        <View key={id} className="-mt-1">
          <AmountRow label={name} value={format.hours(hours)} />
          <Meter share={share} />
        </View>
      ))}
    </Card>
  );
}

export default function PrinterCheckScreen({ navigation }) {
  const openTab = useOpenTab();
  const fixLine = useFixLine();
  const [chosenCount, setCount] = useState();
  const [isAdding, setIsAdding] = useState(false);
  const result = usePrinterCheck(chosenCount);
  const { check, words, verdict } = result;
  const { count } = check.plan;
  const hasHours = check.window.hours > 0;

  const footer = verdict.isAnswer && (
    <Button icon="share-outline" title="Export note" onPress={() => navigation.navigate('PrinterNote', { count })} />
  );

  return (
    <Screen
      title="Printer check"
      right={<Button variant="text" title="Printers" onPress={() => navigation.navigate('Printers')} />}
      footer={footer}
      isReadOnly={!verdict.isAnswer}
    >
      <VerdictCard {...result}>
        {hasHours && check.load !== null && <WithBoldFigures text={words.basis} />}
        {check.verdict === 'no_printers' && (
          <Button icon="add" title="Add a printer" onPress={() => setIsAdding(true)} />
        )}
        {check.verdict === 'not_running' && (
          <Button title="See your printers" onPress={() => navigation.navigate('Printers')} />
        )}
        {check.verdict === 'no_sales' && <Button title="Go to sales" onPress={() => openTab('Sales')} />}
      </VerdictCard>
      {words.untimed && <Banner title={words.untimed} onPress={() => fixLine(check.untimedLine)} />}
      {verdict.isAnswer && words.fleetChange && (
        <Banner tone={check.hoursOver > 0 ? 'warn' : 'info'} text={words.fleetChange} />
      )}
      {hasHours && <WeeklyHours {...result} />}
      {verdict.isAnswer && (
        <BelowTheFold>
          <WhatIfCard {...result} onStep={(step) => setCount(count + step)} />
          {words.cheaperWay && (
            <Banner
              tone="info"
              icon="bulb"
              title={check.longerDay ? 'The cheaper way out' : 'Longer days will not do'}
              text={words.cheaperWay}
            />
          )}
          {words.room && <Banner tone="gain" title="Room left" text={words.room} />}
        </BelowTheFold>
      )}
      <BelowTheFold>{hasHours && <ProductHours check={check} />}</BelowTheFold>
      {isAdding && <PrinterSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
