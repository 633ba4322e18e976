import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Columns from '../../components/Columns';
import IconTile from '../../components/IconTile';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { CARD_SHADOW } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useAllows } from '../../hooks/usePlan';
import { selectThisMonthEarnings } from '../../store/selectors/insights';
import { selectOrdersToShip } from '../../store/selectors/stock';

export default function Shortcuts() {
  const navigation = useNavigation();
  const format = useFormat();
  const [hasQueue, hasInsights] = [useAllows('pendingOrders'), useAllows('insights')];
  const toShip = useSelector((state) => (hasQueue && state.shop.id ? selectOrdersToShip(state) : null));
  const earnings = useSelector((state) => (hasInsights ? selectThisMonthEarnings(state) : null));
  const isExact = earnings?.minutes > 0 && earnings.ceilings === 0;

  const shortcuts = [
    { route: 'Calculator', icon: 'calculator', tone: 'brand', title: 'Price a print' },
    toShip === null
      ? { route: 'Finances', icon: 'wallet', tone: 'info', title: 'Finances' }
      : { route: 'PendingOrders', icon: 'time', tone: 'info', title: `${format.number(toShip)} to ship` },
    {
      route: 'Insights',
      icon: 'trending-up',
      tone: 'gain',
      title: isExact ? `${format.money(earnings.perHour)} / hour` : 'Insights',
    },
  ];

  return (
    <Columns>
      {shortcuts.map(({ route, icon, tone, title }) => (
        <Tap
          key={route}
          label={title}
          onPress={() => navigation.navigate(route)}
          className="grow items-center gap-2 rounded-lg bg-card px-1 py-3"
          style={CARD_SHADOW}
        >
          <IconTile icon={icon} tone={tone} shape="round" />
          <Text weight="semibold" className="max-w-full text-center">
            {title}
          </Text>
        </Tap>
      ))}
    </Columns>
  );
}
