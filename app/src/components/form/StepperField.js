import { useController } from 'react-hook-form';
import { StepperRow } from '../Stepper';

export default function StepperField({ name, ...stepper }) {
  const { field } = useController({ name });
  return <StepperRow min={1} value={field.value} onStep={(step) => field.onChange(field.value + step)} {...stepper} />;
}
