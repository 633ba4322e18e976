import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useLinkTo } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { useTheme } from '../components/Theme';
import { useServices } from '../services/ServicesContext';
import RouteScreen from './RouteScreen';
import { FIRST_RUN, FULL_SCREEN, LINKS, STACKED, TAB_ROOTS } from './routes';
import TabBar from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const LINKING = {
  prefixes: ['layertally://'],
  config: LINKS,
  // The answer to signing in is for the sign-in session, and is no screen.
  filter: (url) => !url.includes('://connected'),
};
const DOCUMENT_TITLE = { formatter: (options) => (options?.title ? `${options.title} · Layertally` : 'Layertally') };

function useStackOptions() {
  return { headerShown: false, animation: useTheme().isStill ? 'none' : 'default' };
}

const screensOf = (routes, isRoot) =>
  Object.entries(routes).map(([name, entry]) => (
    <Stack.Screen key={name} name={name} options={{ title: entry.title }}>
      {(props) => <RouteScreen entry={entry} isRoot={isRoot} {...props} />}
    </Stack.Screen>
  ));

const STACKED_SCREENS = screensOf(STACKED);
const FULL_SCREENS = screensOf(FULL_SCREEN);
const FIRST_RUN_SCREENS = screensOf(FIRST_RUN, true);
const ROOT_OF_TAB = Object.fromEntries(
  Object.entries(TAB_ROOTS).map(([name, entry]) => [`${name}Tab`, screensOf({ [name]: entry }, true)]),
);

function TabStack({ route }) {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {ROOT_OF_TAB[route.name]}
      {STACKED_SCREENS}
    </Stack.Navigator>
  );
}

/** Opens a tapped alert's subject. It stands after the navigator, which is then ready for a tap that came earlier. */
function AlertLinks() {
  const { notifier } = useServices();
  const linkTo = useLinkTo();
  const openAlert = useEffectEvent((link) => linkTo(`/${link}`));
  useEffect(() => notifier?.onOpen((link) => openAlert(link)), [notifier]);
  return null;
}

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.keys(ROOT_OF_TAB).map((name) => (
        <Tab.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tab.Navigator>
  );
}

export default function AppNavigator() {
  const { colors, isDark } = useTheme();
  const isOnboarded = useSelector((state) => state.settings.onboarded);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.brand,
      background: colors.page,
      card: colors.card,
      text: colors.ink,
      border: colors.rule,
      notification: colors.brand,
    },
  };

  return (
    <NavigationContainer theme={theme} linking={LINKING} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        {isOnboarded && <Stack.Screen name="Tabs" component={Tabs} />}
        {isOnboarded ? FULL_SCREENS : FIRST_RUN_SCREENS}
      </Stack.Navigator>
      {isOnboarded && <AlertLinks />}
    </NavigationContainer>
  );
}
