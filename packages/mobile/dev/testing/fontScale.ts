import { Dimensions } from 'react-native';

/** Sets the phone's text size. React Native's Jest preset starts at 2. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
