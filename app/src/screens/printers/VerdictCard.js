import { View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Meter from '../../components/Meter';
import Text from '../../components/Text';
import { FULL_LOAD } from '../../domain/capacity';

const AT_MARK = { width: `${FULL_LOAD * 100}%` };

function Gauge({ load, words }) {
  return (
    <View accessible role="img" aria-label={`Load ${words.load(load)}. Full at ${words.full}.`}>
      <View className="py-1.5">
        <Meter thick share={load} />
        <View className="absolute bottom-0 top-0 border-r-2 border-ink" style={AT_MARK} />
      </View>
      <Text size="xs" tone="muted" className="pr-4 text-right">{`Full at ${words.full}`}</Text>
    </View>
  );
}

export default function VerdictCard({ check, words, verdict, children }) {
  return (
    <Card>
      <View>
        <Text tone="muted">Do you need another printer?</Text>
        <View className="flex-row items-center gap-2 pt-1">
          <Icon name={verdict.icon} tone={verdict.tone} size={30} />
          <Text heading={2} size={verdict.isAnswer ? 'xl' : 'lg'} weight="bold" className="flex-1">
            {verdict.title}
          </Text>
        </View>
      </View>
      {verdict.isAnswer && <Gauge load={check.load} words={words} />}
      {verdict.text && <Text>{verdict.text}</Text>}
      {children}
    </Card>
  );
}
