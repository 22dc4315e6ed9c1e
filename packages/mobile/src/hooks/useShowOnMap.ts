import { useServices } from '../context/ServicesContext';
import type { SheetContent } from '../stores/homeSheet';

/** Returns a function that goes to the map from any screen and opens `content`. */
export function useShowOnMap() {
  const { homeSheet, screenRequests } = useServices();
  return (content: SheetContent) => {
    homeSheet.openSheet(content);
    screenRequests.showScreen({ screen: 'Home' });
  };
}
