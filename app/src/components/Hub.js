import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { allows } from '../domain/plan';
import { selectEntitlement } from '../store/selectors/basics';
import { ProBadge } from './Badge';
import IconTile from './IconTile';
import Row from './Row';
import RowGroup from './RowGroup';

/** A menu drawn from a table of { icon, tone, title, detail, feature? }, each with a `route` or an `onPress`. */
export default function Hub({ entries }) {
  const navigation = useNavigation();
  const entitlement = useSelector(selectEntitlement);
  return (
    <RowGroup>
      {entries.map(({ icon, tone, route, feature, ...row }) => (
        <Row
          key={row.title}
          left={<IconTile icon={icon} tone={tone} />}
          onPress={() => navigation.navigate(route)}
          {...(!allows(entitlement, feature) && { right: <ProBadge />, spoken: 'Pro' })}
          {...row}
        />
      ))}
    </RowGroup>
  );
}
