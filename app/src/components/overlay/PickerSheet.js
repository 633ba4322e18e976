import { useState } from 'react';
import { View } from 'react-native';
import { itemName, itemsMatching } from '../../domain/stock';
import Badge from '../Badge';
import Button from '../Button';
import SearchField from '../form/SearchField';
import ItemPicture from '../ItemPicture';
import Row from '../Row';
import Text from '../Text';
import Sheet from './Sheet';

const SEARCH_FROM = 6;

export function Choices({ items, atFirst = 10, detailOf, priceOf, chosenId, onPick }) {
  const [query, setQuery] = useState('');
  const [shown, setShown] = useState(atFirst);
  const found = itemsMatching(items, query);

  return (
    <View>
      {items.length >= SEARCH_FROM && <SearchField label="Search" value={query} onChangeText={setQuery} />}
      {found.slice(0, shown).map((item) => (
        <Row
          key={item.id}
          left={<ItemPicture id={item.id} />}
          title={itemName(item)}
          detail={detailOf?.(item)}
          value={priceOf?.(item)}
          spoken={item.id === chosenId && 'Chosen'}
          right={item.id === chosenId && <Badge label="Chosen" icon="checkmark-circle" tone="brand" />}
          onPress={() => onPick(item)}
        />
      ))}
      {found.length > shown && <Button variant="text" title="Show more" onPress={() => setShown(shown * 3)} />}
      {query !== '' && found.length === 0 && (
        <Text tone="muted" className="py-6 text-center">
          Nothing matches “{query}”.
        </Text>
      )}
    </View>
  );
}

/** Picks one product, spool type or part. `children` are other ways forward, such as adding a new one. */
export default function PickerSheet({ title, onPick, onClose, children, ...choices }) {
  function pick(item) {
    onClose();
    onPick(item);
  }
  return (
    <Sheet title={title} isTall={choices.items.length >= SEARCH_FROM} onClose={onClose}>
      {children}
      <Choices {...choices} onPick={pick} />
    </Sheet>
  );
}
