import type { SheetProps } from '../../../stores/homeSheet';

export function PlaceSearchSheet(_props: SheetProps<'placeSearch'>) {
  return null;
}
