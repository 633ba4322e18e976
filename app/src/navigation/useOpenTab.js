import { useNavigation } from '@react-navigation/native';

/** Goes to the root of a tab, such as `Sales`, or to one of the screens stacked on it. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (tab, params, screen = tab) =>
    navigation.navigate(
      'Tabs',
      { screen: `${tab}Tab`, params: { screen, params, pop: true, initial: screen === tab } },
      { pop: true },
    );
}
