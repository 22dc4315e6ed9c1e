import type { SheetProps } from '../../../stores/homeSheet';

export function NavigationSheet(_props: SheetProps<'navigation'>) {
  return null;
}
