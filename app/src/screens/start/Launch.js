import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Provider } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import { useServices } from '../../services/ServicesContext';
import { openStore } from '../../store/openStore';
import { onFirstUse } from '../../utils/onFirstUse';
import OpenBooks from './OpenBooks';
import Shell from './Shell';

const RecoveryScreen = onFirstUse(() => import('../backup/RecoveryScreen'));

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

const Opening = () => (
  <View role="progressbar" aria-label="Opening your books" className="flex-1 items-center justify-center bg-page">
    <Logo size={72} />
  </View>
);

const OpenElsewhere = () => (
  <Screen title="Layertally" isRoot>
    <EmptyState
      icon="browsers"
      tone="info"
      title="Layertally is open in another tab"
      text="Only one tab may write to your books. Close the other, and this one opens by itself."
    />
  </Screen>
);

/** Reads the books before anything else runs, for as long as that takes. */
export default function Launch() {
  const services = useServices();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [{ store, error, isWaiting }, setOutcome] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    services.storage
      .claim(() => setOutcome({ isWaiting: true }))
      .then(() => openStore(services))
      .then(
        (opened) => setOutcome({ store: opened }),
        (failure) => setOutcome({ error: failure }),
      );
  }, [services, attempt]);

  function retry() {
    setOutcome({});
    setAttempt(attempt + 1);
  }

  if (store && (hasFonts || fontError)) {
    return (
      <Provider store={store}>
        <OpenBooks />
      </Provider>
    );
  }
  return (
    <Shell>
      {error ? <RecoveryScreen error={error} onRetry={retry} /> : isWaiting ? <OpenElsewhere /> : <Opening />}
    </Shell>
  );
}
