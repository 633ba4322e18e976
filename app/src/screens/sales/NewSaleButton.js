import { useState } from 'react';
import FloatingButton from '../../components/FloatingButton';
import { onFirstUse } from '../../utils/onFirstUse';

export const SaleSheet = onFirstUse(() => import('./SaleSheet'));

/** Opens Quick Sale. It is the floating "+ Sale" unless another `Control` is given. */
export default function NewSaleButton({ Control = FloatingButton, title = 'Sale', ...props }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Control title={title} onPress={() => setIsOpen(true)} {...props} />
      {isOpen && <SaleSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
