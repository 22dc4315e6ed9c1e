import type { SheetProps } from '../../../stores/homeSheet';

export function PointPickerSheet(_props: SheetProps<'pointPicker'>) {
  return null;
}
