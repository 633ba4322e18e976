import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ProBadge } from '../../components/Badge';
import Button from '../../components/Button';
import ItemField from '../../components/form/ItemField';
import NumberField from '../../components/form/NumberField';
import IconButton from '../../components/IconButton';
import Wrap from '../../components/Wrap';
import { contains } from '../../domain/costing';
import { useFormat } from '../../hooks/useFormat';
import { useAllows, useOpenPaywall } from '../../hooks/usePlan';
import { selectCatalog } from '../../store/selectors/basics';
import { selectParts, selectProducts, selectSpoolTypes } from '../../store/selectors/catalog';
import { priceText } from '../inventory/itemWords';
import PartSheet from '../inventory/PartSheet';
import { NEW_SPOOL_TYPE } from '../inventory/SpoolTypeSheet';
import { BLANK_COMPONENT, BLANK_FILAMENT } from './useProductForm';

/** Rows of an item and how much of it. `blank` gives their two field names. A row left blank is ignored. */
function Rows({ name, blank, label, amount, addTitle, feature, ...picker }) {
  const { getValues } = useFormContext();
  const { fields: rows, append, remove } = useFieldArray({ name });
  const isAllowed = useAllows(feature);
  const openPaywall = useOpenPaywall();
  const [idField, amountField] = Object.keys(blank);

  return (
    <>
      {rows.map((row, at) => {
        const [idName, amountName] = [`${name}.${at}.${idField}`, `${name}.${at}.${amountField}`];
        const title = rows.length > 1 ? `${label} ${at + 1}` : label;
        return (
          <View key={row.id} className="-mr-3 flex-row">
            <View className="flex-1 flex-row flex-wrap gap-2">
              <View className="shrink grow-[9] basis-[10rem]">
                <ItemField name={idName} label={title} required={() => getValues(amountName) !== null} {...picker} />
              </View>
              <View className="shrink grow basis-[5.5rem]">
                <NumberField
                  name={amountName}
                  about={rows.length > 1 && title}
                  required={() => getValues(idName) !== null}
                  aboveZero
                  {...amount}
                />
              </View>
            </View>
            <View className="pt-6">
              <IconButton icon="close" size={20} tone="muted" label={`Remove ${title}`} onPress={() => remove(at)} />
            </View>
          </View>
        );
      })}
      <Wrap className="-my-2">
        <Button
          variant="text"
          icon="add"
          title={addTitle}
          onPress={() => (isAllowed ? append(blank, { shouldFocus: false }) : openPaywall(feature))}
        />
        {!isAllowed && <ProBadge />}
      </Wrap>
    </>
  );
}

const QUANTITY = { kind: 'count', label: 'Quantity' };

export function FilamentRows() {
  const format = useFormat();
  return (
    <Rows
      name="recipe"
      blank={BLANK_FILAMENT}
      label="Filament"
      placeholder="Choose a spool"
      amount={{ kind: 'grams', label: 'Weight' }}
      addTitle="Add a filament"
      items={useSelector(selectSpoolTypes)}
      detailOf={(item) => priceText(item, format)}
      creator={NEW_SPOOL_TYPE}
    />
  );
}

export function PartRows() {
  const format = useFormat();
  return (
    <Rows
      name="parts"
      blank={{ partId: null, qty: 1 }}
      label="Part"
      placeholder="Choose a part"
      amount={QUANTITY}
      addTitle="Add a bought part"
      feature="parts"
      items={useSelector(selectParts)}
      detailOf={(item) => priceText(item, format)}
      creator={{ title: 'New part', Sheet: PartSheet }}
    />
  );
}

export function ComponentRows({ bundleId }) {
  const catalog = useSelector(selectCatalog);
  // A bundle is never offered itself, or anything that holds it.
  const candidates = useSelector(selectProducts).filter(
    (product) => !bundleId || !contains(product, bundleId, catalog),
  );
  return (
    <Rows
      name="components"
      blank={BLANK_COMPONENT}
      label="Product"
      placeholder="Choose a product"
      amount={QUANTITY}
      addTitle="Add a product"
      feature="productTypes"
      items={candidates}
    />
  );
}
