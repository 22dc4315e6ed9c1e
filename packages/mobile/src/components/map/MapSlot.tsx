// Shows its children over the enclosing map, while its sheet content is active.

import { use, type PropsWithChildren } from 'react';
import { SheetActiveContext, type MapSlotName } from './mapScene';
import { useSceneEntry } from './useSceneEntry';

interface MapSlotProps extends PropsWithChildren {
  name: MapSlotName;
}

export function MapSlot(props: MapSlotProps) {
  return use(SheetActiveContext) ? <SlotEntry {...props} /> : null;
}

function SlotEntry({ name, children }: MapSlotProps) {
  useSceneEntry('slots', name, children);
  return null;
}
