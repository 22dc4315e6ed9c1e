// A checkbox for one of the fakes' flags.

import type { ObservableValue } from '../fakes/ObservableValue';
import { useObservable } from './useObservable';

interface ToggleControlProps {
  label: string;
  flag: ObservableValue<boolean>;
}

export function ToggleControl({ label, flag }: ToggleControlProps) {
  return (
    <label>
      <input
        type="checkbox"
        checked={useObservable(flag)}
        onChange={event => flag.set(event.target.checked)}
      />
      {label}
    </label>
  );
}
