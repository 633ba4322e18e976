import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import FactList from '../../components/FactList';
import Logo from '../../components/Logo';
import Text from '../../components/Text';
import { dismissShopProblem } from '../../store/actions/connection';
import { settingsChanged } from '../../store/slices/settings';
import { onFirstUse } from '../../utils/onFirstUse';
import ConnectButton from '../shop/ConnectButton';
import ShopStatus from '../shop/ShopStatus';
import TrademarkNotice from '../shop/TrademarkNotice';

const RestoreButton = onFirstUse(() => import('../backup/RestoreButton'));

const PROMISES = [
  { icon: 'receipt', tone: 'brand', title: 'Every fee, to the cent', detail: 'Read from your shop’s own ledger' },
  { icon: 'scan', tone: 'info', title: 'Prices that hold', detail: 'From a photo of your slicer' },
  { icon: 'shield-checkmark', tone: 'gain', title: 'No account', detail: 'Your books stay on this device' },
];

export default function OnboardingScreen() {
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();

  function skip() {
    dispatch(dismissShopProblem());
    dispatch(settingsChanged({ onboarded: true }));
  }

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: top }}>
      <ScrollView contentContainerClassName="grow justify-center gap-4 p-5">
        <View className="items-center gap-2 pb-2">
          <Logo size={72} />
          <Text heading={1} size="xl" weight="bold" className="mt-2 max-w-full">
            Layertally
          </Text>
          <Text size="md" tone="muted" className="text-center">
            See what you really keep on every print.
          </Text>
        </View>
        <FactList facts={PROMISES} />
        <ShopStatus />
        <View className="gap-2">
          <ConnectButton />
          <Button variant="tinted" title="Skip for now" onPress={skip} />
          <View className="min-h-11 gap-2">
            <RestoreButton variant="text" />
          </View>
        </View>
        <TrademarkNotice />
      </ScrollView>
    </View>
  );
}
