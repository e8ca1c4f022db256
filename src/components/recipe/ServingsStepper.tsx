import { formatCount } from '../../domain/format';
import { MAX_SERVINGS } from '../../domain/limits';
import { Stepper } from '../forms';

interface ServingsStepperProps {
  servings: number;
  onChange: (servings: number) => void;
}

export function ServingsStepper({ servings, onChange }: ServingsStepperProps) {
  return (
    <Stepper
      accessibilityLabel="servings"
      value={servings}
      min={1}
      max={MAX_SERVINGS}
      formatValue={count => formatCount(count, 'serving')}
      onChange={onChange}
    />
  );
}
