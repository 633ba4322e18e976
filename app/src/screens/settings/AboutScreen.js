import { Platform, View } from 'react-native';
import { version } from '../../../package.json';
import FactList from '../../components/FactList';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import TrademarkNotice from '../shop/TrademarkNotice';

const ANDROID_METRICS = ' Google’s ML Kit does the reading, and sends Google usage figures but no pictures.';

const FACTS = [
  {
    icon: 'phone-portrait',
    tone: 'gain',
    title: 'Your books stay here',
    detail:
      'There is no account. Sales, products and stock are kept on this device, and in backups that you or your phone make.',
  },
  {
    icon: 'storefront',
    tone: 'info',
    title: 'Your shop is only read',
    detail:
      'Orders and fees pass through a relay that keeps nothing. No buyer’s name, address or message reaches this device.',
  },
  {
    icon: 'camera',
    tone: 'brand',
    title: 'Photos are not kept',
    detail: `Slicer screens and barcodes are read on this device.${Platform.OS === 'android' ? ANDROID_METRICS : ''}`,
  },
];

export default function AboutScreen() {
  return (
    <Screen title="About" isReadOnly>
      <View className="items-center gap-1 py-4">
        <Logo size={72} />
        <Text heading={2} size="lg" weight="bold" className="mt-2">
          Layertally
        </Text>
        <Text tone="muted">{`Version ${version}`}</Text>
      </View>
      <FactList facts={FACTS} />
      <TrademarkNotice />
    </Screen>
  );
}
