import { useNavigation } from '@react-navigation/native';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** For a link to something that is not in the books. */
export default function Missing({ title, what }) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="search"
        tone="muted"
        title={`This ${what} is not in your books`}
        text="It may have been deleted."
      >
        <Button variant="tinted" title="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
