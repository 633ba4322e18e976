import { FormProvider, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import NumberField from '../../components/form/NumberField';
import TextField from '../../components/form/TextField';
import Missing from '../../components/Missing';
import Screen from '../../components/Screen';
import { indexById } from '../../domain/collections';
import { useDeleteItem } from '../inventory/useDeleteItem';
import { ComponentRows, FilamentRows, PartRows } from './IngredientRows';
import LiveFigures from './LiveFigures';
import ProductListings from './ProductListings';
import TypeFields from './TypeFields';
import { useProductForm } from './useProductForm';

function ProductForm({ navigation, stored, params }) {
  const { form, listing, scan, save, leave } = useProductForm(stored, params);
  const isBundle = useWatch({ control: form.control, name: 'type' }) === 'bundle';
  const deleteProduct = useDeleteItem(leave);

  const footer = (
    <>
      <LiveFigures />
      <Button title="Save product" disabled={form.formState.isSubmitting} onPress={save} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={stored ? 'Edit product' : 'New product'} footer={footer}>
        {listing && <Banner tone="info" icon="link" title="Saving links it to this listing" text={listing.title} />}
        {stored?.deleted && (
          <Banner
            tone="info"
            title="This product is deleted"
            text="A cost that you add here still fills in its past sales."
          />
        )}
        <Card>
          <TextField name="name" label="Name" required="Give it a name" autoCapitalize="words" />
          <NumberField name="listPrice" kind="money" label="List price" />
          <TypeFields stored={stored} />
        </Card>
        {isBundle ? (
          <Card title="In the bundle">
            <ComponentRows bundleId={stored?.id} />
            <NumberField
              name="packagingCost"
              kind="money"
              label="Packaging"
              hint="For the bundle, on top of each product’s own."
            />
          </Card>
        ) : (
          <>
            <Card
              title="Printing one"
              aside={<Button variant="small" icon="scan" title="Scan slicer" onPress={scan} />}
            >
              <FilamentRows />
              <NumberField name="printMinutes" kind="minutes" label="Print time" hint="Like 2h 15m, 2:15 or 135" />
            </Card>
            <Card title="Other costs">
              <Columns>
                <NumberField name="packagingCost" kind="money" label="Packaging" />
                <NumberField name="laborCost" kind="money" label="Labor" />
                {form.formState.defaultValues.partsCost !== null && (
                  <NumberField name="partsCost" kind="money" label="Parts" />
                )}
              </Columns>
              <PartRows />
            </Card>
          </>
        )}
        {stored && !stored.deleted && (
          <>
            <ProductListings product={stored} />
            <Columns>
              <Button variant="danger" icon="trash-outline" title="Delete" onPress={() => deleteProduct(stored)} />
              <Button
                variant="tinted"
                icon="copy-outline"
                title="Duplicate"
                onPress={() => navigation.replace('ProductForm', { copyOf: stored.id })}
              />
            </Columns>
          </>
        )}
      </Screen>
    </FormProvider>
  );
}

export default function ProductFormScreen({ navigation, route: { params = {} } }) {
  const stored = useSelector((state) => indexById(state.catalog.products).get(params.productId));
  if (params.productId && !stored) return <Missing title="Product" what="product" />;
  return <ProductForm navigation={navigation} stored={stored} params={params} />;
}
