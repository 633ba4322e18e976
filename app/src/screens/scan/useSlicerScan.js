import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { sessionChanged } from '../../store/slices/session';

/** Returns a way to start a scan. `onResult` gets one item's { minutes, grams, colors } when the seller comes back. */
export function useSlicerScan(onResult) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const scan = useSelector((state) => state.session.scan);
  const isFocused = useIsFocused();
  const deliver = useEffectEvent(onResult);

  useEffect(() => {
    if (!scan || !isFocused) return;
    dispatch(sessionChanged({ scan: null }));
    deliver(scan);
  }, [scan, isFocused, dispatch]);

  return () => navigation.navigate('SlicerScan');
}
