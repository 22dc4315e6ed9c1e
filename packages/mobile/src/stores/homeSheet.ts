// What the home screen's one sheet shows: a stack, with the menu at its base.

import { createStore } from 'zustand/vanilla';
import type { Coordinates } from '../domain/geometry';
import type { Schemas } from '../services/api/types';

export interface NamedPlace extends Coordinates {
  name: string;
}

export type SheetContent =
  | { kind: 'menu' }
  | {
      kind: 'placeSearch';
      title: string;
      offersCurrentLocation?: boolean;
      /** Called after the search has closed. */
      onSelect: (place: NamedPlace) => void;
    }
  | {
      kind: 'pointPicker';
      title: string;
      /** Called after the picker has closed. */
      onSelect: (place: NamedPlace) => void;
    }
  | { kind: 'amenities' }
  | {
      kind: 'routePreview';
      destination: NamedPlace;
      mode?: Schemas['TripMode'];
    }
  | { kind: 'navigation' }
  | {
      kind: 'planTrip';
      origin?: NamedPlace;
      destination?: NamedPlace;
      mode?: Schemas['TripMode'];
      routeKind?: Schemas['RouteKind'];
      driverId?: string;
    }
  | { kind: 'activeTrip' }
  | { kind: 'shareMovement' }
  | { kind: 'reportHazard'; coordinates?: Coordinates }
  | { kind: 'hazard'; hazardId: string }
  | { kind: 'hotspot'; hotspotId: string };

export type SheetProps<Kind extends SheetContent['kind']> = Extract<
  SheetContent,
  { kind: Kind }
> & { onClose: () => void };

export interface SheetEntry {
  key: number;
  content: SheetContent;
}

const MENU_ENTRY: SheetEntry = { key: 0, content: { kind: 'menu' } };

export function createHomeSheet() {
  const store = createStore(() => ({ entries: [MENU_ENTRY] }));
  let lastKey = MENU_ENTRY.key;

  /** An open entry of the same kind is replaced, with those above it. */
  function openSheet(content: SheetContent): void {
    closeSheet(content.kind);
    const entry = { key: ++lastKey, content };
    store.setState(({ entries }) => ({ entries: [...entries, entry] }));
  }

  /** Closes the entry of `kind`, if it is open, and those above it. */
  function closeSheet(kind: SheetContent['kind']): void {
    const { entries } = store.getState();
    const index = entries.findIndex(entry => entry.content.kind === kind);
    if (index > 0) store.setState({ entries: entries.slice(0, index) });
  }

  /** Returns to the menu, and opens `content` on it if given. */
  function resetSheet(content?: SheetContent): void {
    store.setState({ entries: [MENU_ENTRY] });
    if (content) openSheet(content);
  }

  return { store, openSheet, closeSheet, resetSheet };
}
