import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import { useLifecycle } from '../../hooks/useLifecycle';
import { useWarmUp } from '../../hooks/useWarmUp';
import AppNavigator from '../../navigation/AppNavigator';
import { saveNow } from '../../store/actions/lifecycle';
import Shell from './Shell';

function SaveWarning() {
  const dispatch = useDispatch();
  if (!useSelector((state) => state.session.saveFailed)) return null;
  return (
    <View className="p-2">
      <Banner
        isNews
        tone="loss"
        title="Your latest changes are not saved yet"
        text="The device may be out of space. Free some, and keep Layertally open."
        actions={[{ title: 'Save again', onPress: () => dispatch(saveNow()) }]}
      />
    </View>
  );
}

export default function OpenBooks() {
  useLifecycle();
  useWarmUp();
  return (
    <Shell appearance={useSelector((state) => state.settings.appearance)}>
      <AppNavigator />
      <SaveWarning />
    </Shell>
  );
}
