import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import AmountRow from '../../components/AmountRow';
import Button from '../../components/Button';
import Text from '../../components/Text';
import Wrap from '../../components/Wrap';
import { costParts } from '../../domain/receiptDetail';
import { correctLine, isShopLine, listingKey, shortLineName, unsettledVariations } from '../../domain/saleLines';
import { findItem } from '../../domain/stock';
import { useFormat } from '../../hooks/useFormat';
import { correctPastSales } from '../../store/actions/sales';
import { selectCatalog } from '../../store/selectors/basics';
import ProductLinkSheet from '../listings/ProductLinkSheet';
import VariationSheet from '../listings/VariationSheet';
import { Unfolded } from './LedgerRow';

const Fix = (props) => <Button variant="small" className="my-1 self-start" {...props} />;

/** One line's cost, which unfolds to its parts. What is not known is fixed from here. */
export default function GoodsLine({ line, cost }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const catalog = useSelector(selectCatalog);
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [isLinking, setIsLinking] = useState(false);
  const [settling, setSettling] = useState(null);

  const name = shortLineName(line, catalog);
  const label = `${line.qty} × ${name}`;
  const isDeleted = findItem(catalog, line.productId)?.deleted;
  const editProduct = () => navigation.navigate('ProductForm', { productId: line.productId });

  return (
    <>
      {line.unit?.cost && !line.digital ? (
        <AmountRow label={label} value={format.money(-cost)} isOpen={isOpen} onPress={() => setIsOpen(!isOpen)} />
      ) : (
        <AmountRow
          label={cost === null ? label : `${label}, a download`}
          value={cost === null ? 'Not known' : format.money(0)}
        />
      )}
      {isOpen && line.unit?.cost && (
        <Unfolded>
          {costParts(line.unit, line.qty).map((part) => (
            <AmountRow key={part.name} label={part.name} value={format.money(-part.amount)} />
          ))}
          <Text size="xs" tone="muted" className="pt-1">
            As it cost when the sale was recorded.
          </Text>
          <Wrap className="-mb-2 justify-between">
            {!isDeleted && <Button variant="text" title="Edit product" onPress={editProduct} />}
            {isShopLine(line) && <Button variant="text" title="Wrong product?" onPress={() => setIsLinking(true)} />}
            {correctLine(line, catalog) !== line && (
              <Button
                variant="text"
                title="Use today’s cost"
                onPress={() => dispatch(correctPastSales((each) => each === line))}
              />
            )}
          </Wrap>
        </Unfolded>
      )}
      {cost === null &&
        (line.unit ? (
          <Fix icon="create-outline" title="Add its cost" about={name} onPress={editProduct} />
        ) : (
          <Fix icon="link" title="Link a product" about={name} onPress={() => setIsLinking(true)} />
        ))}
      {unsettledVariations(line, catalog).map((variation) => (
        <Fix
          key={variation.name}
          icon="help-circle"
          title={`Does “${variation.value}” change the cost?`}
          onPress={() => setSettling(variation)}
        />
      ))}
      {isLinking && (
        <ProductLinkSheet listing={{ id: listingKey(line), title: line.title }} onClose={() => setIsLinking(false)} />
      )}
      {settling && (
        <VariationSheet listingId={listingKey(line)} variation={settling} onClose={() => setSettling(null)} />
      )}
    </>
  );
}
