import type { SheetProps } from '../../../stores/homeSheet';

export function AmenitiesSheet(_props: SheetProps<'amenities'>) {
  return null;
}
