import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Badge from '../../components/Badge';
import { scansLeft } from '../../domain/plan';
import { useFormat } from '../../hooks/useFormat';
import { useOpenTab } from '../../navigation/useOpenTab';
import { countConfirmedScan } from '../../store/actions/purchases';
import { sessionChanged } from '../../store/slices/session';
import Paywall from '../pro/Paywall';
import ConfirmStep from './ConfirmStep';
import { DeniedStep, FramingStep, ReadingStep, UnreadableStep } from './ScanSteps';
import { useScanner } from './useScanner';

const STEPS = {
  framing: FramingStep,
  denied: DeniedStep,
  reading: ReadingStep,
  unreadable: UnreadableStep,
  read: ConfirmStep,
};
const FORMS = ['Calculator', 'ProductForm'];

const innermost = (route) => (route.state ? innermost(route.state.routes.at(route.state.index ?? -1)) : route);

export default function SlicerScanScreen({ navigation }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const openTab = useOpenTab();
  const scanner = useScanner();
  const left = useSelector((state) => scansLeft(state.entitlement));
  const [isFinished, setIsFinished] = useState(false);

  // A scan that was opened by a link has no form under it, and goes to the calculator.
  const toForm = () =>
    FORMS.includes(innermost(navigation.getState().routes[0]).name)
      ? navigation.goBack()
      : openTab('Products', undefined, 'Calculator');

  function finish(scan) {
    setIsFinished(true);
    dispatch(countConfirmedScan());
    dispatch(sessionChanged({ scan }));
    toForm();
  }

  if (left === 0 && !isFinished) return <Paywall feature="unlimitedScans" />;
  const Step = STEPS[scanner.step];
  const allowance = Number.isFinite(left) && <Badge tone="brand" label={`${format.count(left, 'free scan')} left`} />;
  return (
    <Step scanner={scanner} allowance={allowance} onType={toForm} onConfirm={(scan) => isFinished || finish(scan)} />
  );
}
