import type { SheetProps } from '../../../stores/homeSheet';

export function ActiveTripSheet(_props: SheetProps<'activeTrip'>) {
  return null;
}
