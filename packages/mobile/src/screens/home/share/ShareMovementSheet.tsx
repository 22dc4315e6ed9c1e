import type { SheetProps } from '../../../stores/homeSheet';

export function ShareMovementSheet(_props: SheetProps<'shareMovement'>) {
  return null;
}
