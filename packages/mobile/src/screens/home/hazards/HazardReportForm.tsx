import type { SheetProps } from '../../../stores/homeSheet';

export function HazardReportForm(_props: SheetProps<'reportHazard'>) {
  return null;
}
