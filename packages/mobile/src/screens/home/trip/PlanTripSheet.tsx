import type { SheetProps } from '../../../stores/homeSheet';

export function PlanTripSheet(_props: SheetProps<'planTrip'>) {
  return null;
}
