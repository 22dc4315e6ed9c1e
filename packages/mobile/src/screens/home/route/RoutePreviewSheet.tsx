import type { SheetProps } from '../../../stores/homeSheet';

export function RoutePreviewSheet(_props: SheetProps<'routePreview'>) {
  return null;
}
