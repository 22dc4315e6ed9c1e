import { useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import type { SheetContent } from '../stores/homeSheet';

/** The content on top of the home screen's sheet. */
export function useTopSheetContent(): SheetContent {
  return useStore(
    useServices().homeSheet.store,
    ({ entries }) => entries[entries.length - 1].content
  );
}

/** What the home screen's sheet shows, or null on any other screen. */
export function useTopSheetKind(): SheetContent['kind'] | null {
  const { kind } = useTopSheetContent();
  return useRoute().name === 'Home' ? kind : null;
}
