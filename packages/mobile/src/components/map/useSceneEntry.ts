import { useLayoutEffect } from 'react';
import { useMapScene, type MapSceneState } from './mapScene';

/** Keeps `value` in one of the scene's collections while the caller is mounted. */
export function useSceneEntry<
  Name extends 'overlays' | 'hiddenOverlays' | 'markers' | 'slots',
>(
  name: Name,
  key: keyof MapSceneState[Name],
  value: MapSceneState[Name][keyof MapSceneState[Name]]
): void {
  const { store } = useMapScene();

  useLayoutEffect(() => {
    store.setState(state => ({ [name]: { ...state[name], [key]: value } }));
  }, [store, name, key, value]);

  useLayoutEffect(
    () => () =>
      store.setState(state => {
        const entries = { ...state[name] };
        delete entries[key];
        return { [name]: entries };
      }),
    [store, name, key]
  );
}
