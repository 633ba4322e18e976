import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';

const DONE = { icon: 'checkmark', tone: 'gain' };

export default function FirstSteps() {
  const navigation = useNavigation();
  const hasProduct = useSelector((state) => state.catalog.products.length > 0);
  const hasShop = useSelector((state) => state.shop.state !== 'disconnected');

  const steps = [
    {
      route: 'ProductForm',
      icon: 'cube',
      tone: 'brand',
      title: 'Add a product',
      detail: 'What it sells for, and costs to print',
      isDone: hasProduct,
    },
    {
      route: 'ShopSettings',
      icon: 'storefront',
      tone: 'info',
      title: 'Connect your shop',
      detail: 'Orders arrive with their exact fees',
      isDone: hasShop,
    },
  ];
  return (
    <RowGroup>
      {steps.map(({ route, title, detail, isDone, ...tile }) => (
        <Row
          key={route}
          left={<IconTile {...(isDone ? DONE : tile)} />}
          title={title}
          detail={isDone ? 'Done' : detail}
          onPress={() => navigation.navigate(route)}
        />
      ))}
      <Row
        left={<IconTile icon="hand-left" tone="warn" />}
        title="Selling at a fair?"
        detail="Tap “+ Sale”, pick the product, and save"
      />
    </RowGroup>
  );
}
