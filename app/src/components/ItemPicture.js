import { useSelector } from 'react-redux';
import { swatchOf } from '../domain/costing';
import { findItem, isPart } from '../domain/stock';
import IconTile from './IconTile';
import SpoolRing from './SpoolRing';

/** The picture of a product, spool type or part, by its id. */
export default function ItemPicture({ id, size }) {
  const item = useSelector((state) => findItem(state.catalog, id));
  const swatch = useSelector((state) => item && !isPart(item) && swatchOf(item, state.catalog));
  return item && isPart(item) ? (
    !size && <IconTile icon="construct" tone="info" />
  ) : (
    <SpoolRing swatch={swatch} size={size} />
  );
}
