import { View } from 'react-native';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Input from './Input';

export default function SearchField({ label, value, onChangeText }) {
  const clear = value !== '' && (
    <View className="-my-px -mr-3">
      <IconButton icon="close-circle" size={20} tone="muted" label="Clear search" onPress={() => onChangeText('')} />
    </View>
  );
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={140}
      before={<Icon name="search" tone="muted" size={18} />}
      after={clear}
    />
  );
}
