import { useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chips from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import Meter from '../../components/Meter';
import { CardGap, ListScreen } from '../../components/Screen';
import Text from '../../components/Text';
import { shareLinked } from '../../domain/listings';
import { useFormat } from '../../hooks/useFormat';
import { useOpenTab } from '../../navigation/useOpenTab';
import { selectListings } from '../../store/selectors/catalog';
import ListingLinks from './ListingLinks';

const renderItem = ({ item }) => (
  <Card>
    <ListingLinks listing={item} />
  </Card>
);

export default function ListingsScreen({ navigation }) {
  const listings = useSelector(selectListings);
  const format = useFormat();
  const openTab = useOpenTab();
  const waiting = listings.filter(({ needsAttention }) => needsAttention);
  const [showsAll, setShowsAll] = useState(waiting.length === 0);
  const share = shareLinked(listings);

  const views = [
    { value: false, label: `To link · ${format.number(waiting.length)}` },
    { value: true, label: `All · ${format.number(listings.length)}` },
  ];
  const empty =
    listings.length > 0 ? (
      <EmptyState
        icon="checkmark-done"
        tone="gain"
        title="Every listing is linked"
        text="New orders get their cost as they arrive."
      >
        <Button title="See what you kept" onPress={() => openTab('Home')} />
      </EmptyState>
    ) : (
      <EmptyState icon="link" title="No listings yet" text="A listing appears here with its first order.">
        <Button title="Shop connection" onPress={() => navigation.navigate('ShopSettings')} />
      </EmptyState>
    );

  return (
    <ListScreen
      title="Link listings"
      list={{
        data: showsAll ? listings : waiting,
        renderItem,
        initialNumToRender: 5,
        ItemSeparatorComponent: CardGap,
        ListEmptyComponent: empty,
      }}
    >
      {listings.length > 0 && (
        <>
          <Card title={`${format.percent(share)} of items sold are linked`}>
            <Meter share={share} />
            <Text tone="muted">Best sellers come first. Linking one fills in the cost of all its past orders.</Text>
          </Card>
          <Chips fill label="Show" options={views} value={showsAll} onChange={setShowsAll} />
        </>
      )}
    </ListScreen>
  );
}
