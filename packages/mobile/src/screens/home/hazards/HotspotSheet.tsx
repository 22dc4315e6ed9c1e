import type { SheetProps } from '../../../stores/homeSheet';

export function HotspotSheet(_props: SheetProps<'hotspot'>) {
  return null;
}
