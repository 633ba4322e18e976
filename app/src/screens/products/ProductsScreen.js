import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FloatingButton from '../../components/FloatingButton';
import SearchField from '../../components/form/SearchField';
import { groupedList } from '../../components/RowGroup';
import { ListScreen } from '../../components/Screen';
import { itemsMatching } from '../../domain/stock';
import { selectProducts } from '../../store/selectors/catalog';
import LinkPrompt from '../listings/LinkPrompt';
import ProductRow from './ProductRow';

export default function ProductsScreen({ navigation }) {
  const products = useSelector(selectProducts);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const found = useMemo(() => itemsMatching(products, query), [products, query]);
  const hasProducts = products.length > 0;
  const add = () => navigation.navigate('ProductForm');
  const calculate = () => navigation.navigate('Calculator');

  const list = {
    ...groupedList(found, (item) => <ProductRow product={item} />),
    ListEmptyComponent: hasProducts ? (
      <EmptyState icon="search" tone="muted" title="No products match">
        <Button variant="tinted" title="Show all products" onPress={() => setTyped('')} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="cube"
        title="No products yet"
        text="A product holds its price and what it costs to print, so each sale can show what you kept."
      >
        <Button icon="add" title="Add a product" onPress={add} />
        <Button variant="tinted" icon="calculator" title="Work out a price first" onPress={calculate} />
      </EmptyState>
    ),
  };

  return (
    <ListScreen
      title="Products"
      isRoot
      right={<Button variant="text" icon="calculator" title="Price a print" onPress={calculate} />}
      floating={hasProducts && <FloatingButton title="Product" onPress={add} />}
      list={list}
    >
      {hasProducts && <SearchField label="Search products" value={typed} onChangeText={setTyped} />}
      <LinkPrompt />
    </ListScreen>
  );
}
