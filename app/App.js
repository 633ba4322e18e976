import './global.css';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import Launch from './src/screens/start/Launch';
import { ServicesContext } from './src/services/ServicesContext';

export default function App({ services }) {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Launch />
      </SafeAreaProvider>
    </ServicesContext>
  );
}
