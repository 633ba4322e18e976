import { useState } from 'react';
import { View } from 'react-native';
import AmountRow from '../../components/AmountRow';
import Text from '../../components/Text';
import { dayOf } from '../../domain/dates';
import { kindOf } from '../../domain/entryKinds';
import { useFormat } from '../../hooks/useFormat';

export const Unfolded = ({ children }) => <View className="mb-1 rounded-md bg-page px-3 py-2">{children}</View>;

/** A receipt line that unfolds to the ledger entries behind it, and what they are for. */
export default function LedgerRow({ label, value, tone, entries }) {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const kinds = [...new Set(entries.map(kindOf))];
  return (
    <>
      <AmountRow label={label} value={value} tone={tone} isOpen={isOpen} onPress={() => setIsOpen(!isOpen)} />
      {isOpen &&
        kinds.map((kind) => (
          <Unfolded key={kind.name}>
            <Text className="py-1">{kind.about}</Text>
            {entries
              .filter((entry) => kindOf(entry) === kind)
              .map(({ id, at, amount }) => (
                <AmountRow
                  key={id}
                  label={`${format.day(dayOf(at))} · ledger entry ${id}`}
                  value={format.signedMoney(amount)}
                />
              ))}
          </Unfolded>
        ))}
    </>
  );
}
