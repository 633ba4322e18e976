import IconTile from './IconTile';
import Row from './Row';
import RowGroup from './RowGroup';

/** A card of things to know, from a table of { icon, tone, title, detail }. */
export default function FactList({ facts }) {
  return (
    <RowGroup>
      {facts.map(({ icon, tone, ...words }) => (
        <Row key={icon} left={<IconTile icon={icon} tone={tone} />} {...words} />
      ))}
    </RowGroup>
  );
}
