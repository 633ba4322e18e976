import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import { lowStockText } from '../../domain/forecast';
import { capitalize } from '../../domain/format';
import { itemName } from '../../domain/stock';
import { useFormat } from '../../hooks/useFormat';
import { useAllows } from '../../hooks/usePlan';
import { selectLowStock } from '../../store/selectors/stock';

const AT_FIRST = 2;
const MORE = 20;

export default function RunningLow() {
  const navigation = useNavigation();
  const rows = useSelector(selectLowStock);
  const hasForecast = useAllows('forecast');
  const format = useFormat();
  const [shown, setShown] = useState(AT_FIRST);
  if (rows.length === 0) return null;

  const more = rows.length > shown && (
    <Button
      variant="text"
      title={`${format.number(rows.length - shown)} more`}
      about="running low"
      onPress={() => setShown(shown + MORE)}
    />
  );
  return (
    <>
      <SectionTitle title="Running low" className="-my-1.5 min-h-11 content-center" aside={more} />
      <RowGroup>
        {rows.slice(0, shown).map((row) => (
          <Row
            key={row.item.id}
            left={<IconTile icon="alert-circle" tone={row.level > 0 ? 'warn' : 'loss'} />}
            title={itemName(row.item)}
            detail={capitalize(lowStockText(row, hasForecast, format))}
            onPress={() => navigation.navigate('StockItem', { itemId: row.item.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
