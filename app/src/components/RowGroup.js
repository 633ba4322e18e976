import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { CARD_SHADOW } from '../constants/theme';
import Divider from './Divider';

/** A card of rows with rules between them. */
export default function RowGroup({ children }) {
  return (
    <View className="rounded-lg bg-card px-4 py-1" style={CARD_SHADOW}>
      {Children.toArray(children).map((row, at) => (
        <Fragment key={row.key}>
          {at > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of such a card, for lists too long to draw whole. */
export function GroupedRow({ isFirst, isLast, children }) {
  return (
    <View className={`bg-card px-4 ${isFirst ? 'rounded-t-lg pt-1' : ''} ${isLast ? 'rounded-b-lg pb-1' : ''}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

/** A FlatList's props for `data` as one such card. */
export const groupedList = (data, renderRow) => ({
  data,
  renderItem: ({ item, index }) => (
    <GroupedRow isFirst={index === 0} isLast={index === data.length - 1}>
      {renderRow(item)}
    </GroupedRow>
  ),
});
