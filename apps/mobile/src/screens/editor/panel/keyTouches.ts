// When a key acts: at the touch, at the lift, or after a long press.
import { createStore, type StoreApi } from 'zustand';

const LONG_PRESS_MS = 500;

export interface KeyActions {
  /** Only a key that pairs taps is ever told of a second one. */
  onPress: (isSecondTap: boolean) => void;
  onLongPress?: () => void;
  /** Acts at the touch, so that a modifier counts even if the pad's finger lifts before this one does. */
  instant?: boolean | (() => boolean);
  disabled?: boolean;
}

export interface KeyTouches {
  readonly pressed: StoreApi<boolean>;
  update: (latest: KeyActions) => void;
  down: (isSecondTap: boolean) => void;
  tapped: () => void;
  ended: () => void;
  /** A screen reader's action. */
  perform: (action: string) => void;
}

/** The keys that are down, and would act at their lift. */
const awaitingLift = new Set<() => void>();

/** In quick entry the pad is touched before a key is let go. The key came first, so it acts first. */
export function finishKeyPresses(): void {
  for (const finish of awaitingLift) finish();
}

export function createKeyTouches(first: KeyActions): KeyTouches {
  const pressed = createStore(() => false);
  let actions = first;
  let second = false;
  const act = (action: string): void => {
    if (actions.disabled) return;
    if (action === 'longpress') actions.onLongPress?.();
    else actions.onPress(second);
  };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const forget = (): void => {
    clearTimeout(timer);
    awaitingLift.delete(finish);
  };
  const finish = (action = 'activate'): void => {
    if (!awaitingLift.has(finish)) return;
    forget();
    act(action);
  };
  return {
    pressed,
    perform: (action) => {
      second = false;
      act(action);
    },
    update: (latest) => void (actions = latest),
    down: (isSecondTap) => {
      second = isSecondTap;
      pressed.setState(!actions.disabled);
      const { instant } = actions;
      if (typeof instant === 'function' ? instant() : instant) return act('activate');
      awaitingLift.add(finish);
      if (actions.onLongPress) timer = setTimeout(() => finish('longpress'), LONG_PRESS_MS);
    },
    tapped: () => finish(),
    ended: () => {
      forget();
      pressed.setState(false);
    },
  };
}
