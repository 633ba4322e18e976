import { PRO_FEATURES } from '../domain/plan';
import { useOpenPaywall } from '../hooks/usePlan';
import Button from './Button';
import EmptyState from './EmptyState';

/** What a Pro feature would give the seller, and the way to it. */
export default function Locked({ feature, title }) {
  const { icon, name, benefit } = PRO_FEATURES[feature];
  const openPaywall = useOpenPaywall();
  return (
    <EmptyState icon={icon} title={title ?? `${name}, with Pro`} text={benefit}>
      <Button title="See Pro" icon="lock-open" onPress={() => openPaywall(feature)} />
    </EmptyState>
  );
}
