import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import Text from '../../components/Text';
import Wrap from '../../components/Wrap';
import { lacksSpool, productFigures, productFrom } from '../../domain/products';
import { useFormat } from '../../hooks/useFormat';
import { selectCatalog } from '../../store/selectors/basics';
import { selectShopFees } from '../../store/selectors/pricing';

/** The cost and margin of the product in the form, as it is typed. */
export default function LiveFigures() {
  const values = useWatch();
  const product = productFrom(values);
  const catalog = useSelector(selectCatalog);
  const format = useFormat();
  const { cost, outcome } = productFigures(product, catalog);
  const inShop = productFigures(product, catalog, useSelector(selectShopFees)).outcome;

  if (lacksSpool(values))
    return (
      <Text size="md" weight="bold">
        Choose a spool to see the cost
      </Text>
    );
  return (
    <Wrap tight className="justify-between">
      <Text size="md" weight="bold" className="shrink">
        {cost === null ? 'No cost yet' : `Costs ${format.money(cost)}`}
      </Text>
      {outcome && (
        <Text weight="semibold" tone={inShop.kept < 0 ? 'loss' : 'gain'} className="shrink">
          {`${format.percent(outcome.margin, 1)} margin · ${format.percent(inShop.margin)} after fees`}
        </Text>
      )}
    </Wrap>
  );
}
