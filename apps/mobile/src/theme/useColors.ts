// The colours in force: light, dark, or whichever the system uses.
import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { createStore } from 'zustand';
import { useSettingsStore } from '../stores/settings';
import { palettes, type Colors } from './tokens';

type Scheme = 'light' | 'dark';

function schemeInForce(): Scheme {
  const chosen = useSettingsStore.getState().theme;
  if (chosen !== 'system') return chosen;
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Nearly every component reads it, so it is worked out once for them all, and they hear of no other setting. */
const scheme = createStore(schemeInForce);
const refresh = (): void => scheme.setState(schemeInForce());
useSettingsStore.subscribe(refresh);
Appearance.addChangeListener(refresh);

export function useScheme(): Scheme {
  return useSyncExternalStore(scheme.subscribe, scheme.getState);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}
