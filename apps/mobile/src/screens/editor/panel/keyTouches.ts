// When a key acts: at the touch, at the lift, or after a long press.
const LONG_PRESS_MS = 500;

export interface KeyActions {
  onPress: () => void;
  onLongPress?: () => void;
  /** Acts at the touch, so that a modifier counts even if the pad's finger lifts before this one does. */
  instant?: boolean | (() => boolean);
  disabled?: boolean;
}

export interface KeyTouches {
  update: (latest: KeyActions) => void;
  down: () => void;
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

export function createKeyTouches(first: KeyActions, showPressed: (pressed: boolean) => void): KeyTouches {
  let actions = first;
  const perform = (action: string): void => {
    if (!actions.disabled) (action === 'longpress' ? actions.onLongPress : actions.onPress)?.();
  };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const forget = (): void => {
    clearTimeout(timer);
    awaitingLift.delete(finish);
  };
  const finish = (action = 'activate'): void => {
    if (!awaitingLift.has(finish)) return;
    forget();
    perform(action);
  };
  return {
    perform,
    update: (latest) => void (actions = latest),
    down: () => {
      showPressed(!actions.disabled);
      const { instant } = actions;
      if (typeof instant === 'function' ? instant() : instant) return perform('activate');
      awaitingLift.add(finish);
      if (actions.onLongPress) timer = setTimeout(() => finish('longpress'), LONG_PRESS_MS);
    },
    tapped: () => finish(),
    ended: () => {
      forget();
      showPressed(false);
    },
  };
}
