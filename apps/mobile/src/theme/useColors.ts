// The colours in force: light, dark, or whichever the system uses.
import { useColorScheme } from 'react-native';
import { useSettingsStore } from '../stores/settings';
import { palettes, type Colors } from './tokens';

export function useScheme(): 'light' | 'dark' {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = useSettingsStore((settings) => settings.theme);
  return chosen === 'system' ? system : chosen;
}

export function useColors(): Colors {
  return palettes[useScheme()];
}
