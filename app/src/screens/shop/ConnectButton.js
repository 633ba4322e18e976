import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import { connectShop } from '../../store/actions/connection';

export default function ConnectButton(props) {
  const dispatch = useDispatch();
  const isConnecting = useSelector((state) => state.session.isConnecting);
  return (
    <Button
      title="Connect your Etsy shop"
      icon="storefront"
      busy={isConnecting}
      onPress={() => dispatch(connectShop())}
      {...props}
    />
  );
}
