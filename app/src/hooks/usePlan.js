import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { allows } from '../domain/plan';

export const useAllows = (feature) => useSelector((state) => allows(state.entitlement, feature));

/** Opens the paywall, leading with the feature that the seller wanted. */
export function useOpenPaywall() {
  const navigation = useNavigation();
  return (feature) => navigation.navigate('Paywall', feature && { feature });
}
