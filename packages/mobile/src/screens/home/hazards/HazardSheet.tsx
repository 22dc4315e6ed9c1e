import type { SheetProps } from '../../../stores/homeSheet';

export function HazardSheet(_props: SheetProps<'hazard'>) {
  return null;
}
