import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import Columns from '../../components/Columns';
import NumberField from '../../components/form/NumberField';
import StepperField from '../../components/form/StepperField';
import FormSheet from '../../components/overlay/FormSheet';
import Text from '../../components/Text';
import { amountText, DEFAULT_LOW_STOCK_WEEKS, gramsIn, isSpool, piecesIn, spoolsIn } from '../../domain/stock';
import { useFormat } from '../../hooks/useFormat';
import { saveItem, tableOf } from '../../store/actions/catalog';
import { addStock, recount } from '../../store/actions/stock';
import { selectItemHistory } from '../../store/selectors/stock';
import { useLogMovement } from './useLogMovement';

export function RecountSheet({ stored: item, onClose }) {
  const { onShelf, reserved } = useSelector((state) => selectItemHistory(state, item.id));
  const format = useFormat();
  const log = useLogMovement();
  const form = useForm({ defaultValues: isSpool(item) ? spoolsIn(onShelf, item.netGrams) : { count: onShelf } });
  const save = (counted) =>
    log(recount(item.id, isSpool(item) ? gramsIn(counted, item.netGrams) : counted.count), () => 'Count corrected');

  return (
    <FormSheet form={form} title="What is on the shelf?" submitTitle="Save count" onSubmit={save} onClose={onClose}>
      {isSpool(item) ? (
        <Columns>
          <NumberField name="sealed" kind="count" label="Sealed spools" required />
          <NumberField name="openGrams" kind="grams" label="On the open one" hint="Less the empty spool" required />
        </Columns>
      ) : (
        <NumberField name="count" kind="count" label="On the shelf" required />
      )}
      {reserved > 0 && (
        <Text tone="muted">{`Orders still to ship will take ${amountText(item, reserved, format)} of this. If you have printed them already, count that in.`}</Text>
      )}
    </FormSheet>
  );
}

export function RestockSheet({ stored: part, onClose }) {
  const format = useFormat();
  const log = useLogMovement();
  const form = useForm({ defaultValues: { packs: 1 } });
  const save = ({ packs }) =>
    log(addStock(part.id, piecesIn(packs, part)), () => `${format.count(packs, 'pack')} added`);
  return (
    <FormSheet form={form} title="Restock by the pack" submitTitle="Add to stock" onSubmit={save} onClose={onClose}>
      <StepperField name="packs" label="Packs" detail={`${format.count(part.packSize, 'piece')} each`} />
    </FormSheet>
  );
}

export function ThresholdSheet({ stored: item, onClose }) {
  const dispatch = useDispatch();
  const form = useForm({
    defaultValues: { id: item.id, lowStockWeeks: item.lowStockWeeks ?? DEFAULT_LOW_STOCK_WEEKS },
  });
  return (
    <FormSheet
      form={form}
      title="Low-stock warning"
      onSubmit={(fields) => dispatch(saveItem(tableOf(item), fields))}
      onClose={onClose}
    >
      <StepperField name="lowStockWeeks" label="Weeks left" detail="Warn me below this" min={0} max={52} />
    </FormSheet>
  );
}
