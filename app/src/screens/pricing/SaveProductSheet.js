import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import Columns from '../../components/Columns';
import NumberField from '../../components/form/NumberField';
import TextField from '../../components/form/TextField';
import FormSheet from '../../components/overlay/FormSheet';
import { useNotify } from '../../components/overlay/NoticeHost';
import Text from '../../components/Text';
import { calculatedProduct } from '../../domain/calculator';
import { useFormat } from '../../hooks/useFormat';
import { saveStockedItem } from '../../store/actions/stock';
import { BLANK_SPOOL_TYPE, spoolTypeFrom } from '../inventory/spoolTypeValues';

/** Names the priced print. A filament that was only a typed price becomes a spool type, for the recipe to point at. */
export default function SaveProductSheet({ priced, onSaved, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const notify = useNotify();
  const format = useFormat();
  const needsSpool = !priced.spoolTypeId && priced.grams > 0;
  const form = useForm({
    defaultValues: {
      name: '',
      listPrice: priced.listPrice,
      spool: { ...BLANK_SPOOL_TYPE, pricePerSpool: priced.pricePerKilo },
    },
  });

  function save({ spool, ...named }) {
    const spoolTypeId = needsSpool
      ? dispatch(saveStockedItem('spoolTypes', spoolTypeFrom(spool))).id
      : priced.spoolTypeId;
    const { id, name } = dispatch(saveStockedItem('products', calculatedProduct({ ...priced, ...named }, spoolTypeId)));
    onSaved(spoolTypeId);
    notify(`${name} saved`, { label: 'View', onPress: () => navigation.navigate('ProductForm', { productId: id }) });
  }

  return (
    <FormSheet form={form} title="Save as product" submitTitle="Save product" onSubmit={save} onClose={onClose}>
      <TextField name="name" label="Name" required="Give it a name" autoCapitalize="words" />
      <NumberField name="listPrice" kind="money" label="List price" required />
      {needsSpool && (
        <>
          <Text tone="muted">{`The filament is saved too, as one 1 kg spool at ${format.money(priced.pricePerKilo)}.`}</Text>
          <Columns>
            <TextField name="spool.color" label="Color" autoCapitalize="words" />
            <TextField name="spool.material" label="Material" required="Like PLA or PETG" autoCapitalize="characters" />
          </Columns>
        </>
      )}
    </FormSheet>
  );
}
