import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import NumberField from '../../components/form/NumberField';
import FormSheet from '../../components/overlay/FormSheet';
import { changeCatalog } from '../../store/actions/catalog';

export default function MachineRateSheet({ onClose }) {
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: { rate: useSelector((state) => state.catalog.machineRate) || null } });
  const save = ({ rate }) => dispatch(changeCatalog(() => ({ machineRate: rate ?? 0 })));
  return (
    <FormSheet form={form} title="Machine rate" onSubmit={save} onClose={onClose}>
      <NumberField
        name="rate"
        kind="money"
        label="Per print hour"
        hint="Power and wear. It becomes part of each product’s cost, for sales from now on."
      />
    </FormSheet>
  );
}
