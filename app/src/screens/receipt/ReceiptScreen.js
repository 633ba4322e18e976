import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import BelowTheFold from '../../components/BelowTheFold';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import Divider from '../../components/Divider';
import Locked from '../../components/Locked';
import Missing from '../../components/Missing';
import { undoWith, useNotify } from '../../components/overlay/NoticeHost';
import Screen from '../../components/Screen';
import { receiptOf } from '../../domain/receipt';
import { deleteSale, putSaleBack } from '../../store/actions/sales';
import { selectSale } from '../../store/selectors/sales';
import { SaleSheet } from '../sales/NewSaleButton';
import FeesSection from './FeesSection';
import GoodsSection from './GoodsSection';
import NetSection from './NetSection';
import ReceiptNotes from './ReceiptNotes';
import ReceiptSummary from './ReceiptSummary';
import RefundSection from './RefundSection';
import RevenueSection, { UnconvertedItems } from './RevenueSection';
import ShippingSection from './ShippingSection';

function ManualActions({ sale, onDeleted }) {
  const dispatch = useDispatch();
  const notify = useNotify();
  const [isEditing, setIsEditing] = useState(false);

  function remove() {
    onDeleted();
    dispatch(deleteSale(sale));
    notify(
      'Sale deleted',
      undoWith(() => dispatch(putSaleBack(sale))),
    );
  }

  return (
    <>
      <Columns>
        <Button variant="danger" icon="trash-outline" title="Delete" onPress={remove} />
        <Button icon="create-outline" title="Edit" onPress={() => setIsEditing(true)} />
      </Columns>
      {isEditing && <SaleSheet sale={sale} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function Itemized({ sale, receipt }) {
  const hasRefund = receipt.refund !== 0 || receipt.isCancelled;
  const hasShipping =
    sale.source === 'shop'
      ? sale.lines.some((line) => !line.digital)
      : receipt.shippingCharged > 0 || receipt.labelCost !== null;
  const section = (Section) => (
    <>
      <Divider dashed className="my-2" />
      <Section sale={sale} receipt={receipt} />
    </>
  );
  return (
    <Card>
      <View className="-my-1">
        <RevenueSection sale={sale} receipt={receipt} />
        {hasRefund && section(RefundSection)}
        {section(FeesSection)}
        <BelowTheFold>
          {(hasShipping || receipt.shippingCost !== 0) && section(ShippingSection)}
          {section(GoodsSection)}
          <Divider heavy className="my-2" />
          <NetSection sale={sale} receipt={receipt} />
        </BelowTheFold>
      </View>
    </Card>
  );
}

export default function ReceiptScreen({ navigation, route }) {
  const sale = useSelector((state) => selectSale(state, route.params.saleId));
  if (!sale) return <Missing title="Receipt" what="sale" />;

  const isManual = sale.source === 'manual';
  const title = isManual ? 'Manual sale' : `Order #${sale.id}`;
  if (sale.locked) {
    return (
      <Screen title={title}>
        <Locked feature="allOrders" title="This order is locked" />
      </Screen>
    );
  }

  const receipt = receiptOf(sale);
  return (
    <Screen title={title} footer={isManual && <ManualActions sale={sale} onDeleted={() => navigation.goBack()} />}>
      <ReceiptSummary sale={sale} receipt={receipt} />
      <ReceiptNotes sale={sale} receipt={receipt} />
      {receipt.rateUnknown ? <UnconvertedItems sale={sale} /> : <Itemized sale={sale} receipt={receipt} />}
    </Screen>
  );
}
