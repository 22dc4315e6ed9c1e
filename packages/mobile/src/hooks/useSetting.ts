import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import type { Settings } from '../stores/settings';

export function useSetting<Key extends keyof Settings>(
  key: Key
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settingsStore } = useServices();
  const value = useStore(settingsStore, settings => settings[key]);
  return [value, newValue => settingsStore.setState({ [key]: newValue })];
}
