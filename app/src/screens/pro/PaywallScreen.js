import Paywall from './Paywall';

export default function PaywallScreen({ navigation, route }) {
  return <Paywall feature={route.params?.feature} onUnlocked={() => navigation.isFocused() && navigation.goBack()} />;
}
