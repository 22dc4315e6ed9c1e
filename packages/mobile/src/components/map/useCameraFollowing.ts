import { use, useEffect, useState } from 'react';
import { SheetActiveContext, useMapScene } from './mapScene';

/** Whether the camera should follow its target: until the user moves the map. */
export function useCameraFollowing() {
  const { gestures } = useMapScene();
  const isActive = use(SheetActiveContext);
  const [isFollowing, setIsFollowing] = useState(true);

  useEffect(() => {
    if (isActive) return gestures.subscribe(() => setIsFollowing(false));
  }, [gestures, isActive]);

  return { isFollowing, resumeFollowing: () => setIsFollowing(true) };
}
