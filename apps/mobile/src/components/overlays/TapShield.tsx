// Takes the second half of a double tap whose first half opened or closed something, so that it reaches nothing.
// A phone's sheets and menus do not say where they were touched, so it covers the screen while they slide.
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { SHIELD_MS } from './shieldTime';

const useShield = create<{ raisings: number }>(() => ({ raisings: 0 }));

export function raiseTapShield(): void {
  useShield.setState(({ raisings }) => ({ raisings: raisings + 1 }));
}

export function TapShield(): ReactElement | null {
  const raisings = useShield((shield) => shield.raisings);
  useEffect(() => {
    if (raisings === 0) return;
    const timer = setTimeout(() => useShield.setState({ raisings: 0 }), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [raisings]);
  return raisings > 0 ? <View collapsable={false} testID="tap-shield" style={styles.shield} /> : null;
}

const styles = StyleSheet.create({
  // On Android, gesture-handler looks straight through a view that has no background.
  shield: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.004)' },
});
