import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import ItemField from '../../components/form/ItemField';
import NumberField from '../../components/form/NumberField';
import { KILO } from '../../domain/calculator';
import { filamentCost } from '../../domain/costing';
import { useFormat } from '../../hooks/useFormat';
import { selectSpoolTypes } from '../../store/selectors/catalog';
import { NEW_SPOOL_TYPE } from '../inventory/SpoolTypeSheet';

export default function CostFields() {
  const spoolTypes = useSelector(selectSpoolTypes);
  const format = useFormat();
  const hasSpool = Boolean(useWatch({ name: 'spoolTypeId' }));
  return (
    <Card>
      {spoolTypes.length > 0 && (
        <ItemField
          name="spoolTypeId"
          label="Filament"
          placeholder="Choose a spool"
          items={spoolTypes}
          noteOf={(spoolType) => `${format.money(filamentCost(spoolType, KILO))} / kg`}
          creator={NEW_SPOOL_TYPE}
          clearTitle="Type a price per kg instead"
        />
      )}
      {!hasSpool && <NumberField name="pricePerKilo" kind="money" label="Filament price per kg" />}
      <Columns>
        <NumberField name="grams" kind="grams" label="Weight" />
        <NumberField name="printMinutes" kind="minutes" label="Print time" />
      </Columns>
      <Columns>
        <NumberField name="packagingCost" kind="money" label="Packaging" />
        <NumberField name="laborCost" kind="money" label="Labor" />
        <NumberField name="partsCost" kind="money" label="Parts" />
      </Columns>
    </Card>
  );
}
