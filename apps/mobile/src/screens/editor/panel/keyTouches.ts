// When a key acts: at the touch, at the lift, or after a long press.
const LONG_PRESS_MS = 500;

export interface KeyActions {
  onPress: () => void;
  onLongPress?: () => void;
  /** Acts at the touch, so that a modifier counts even if the pad's finger lifts before this one does. */
  instant?: boolean;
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

export function createKeyTouches(first: KeyActions, showPressed: (pressed: boolean) => void): KeyTouches {
  let actions = first;
  const perform = (action: string): void => {
    if (!actions.disabled) (action === 'longpress' ? actions.onLongPress : actions.onPress)?.();
  };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let done = false;
  return {
    perform,
    update: (latest) => void (actions = latest),
    down: () => {
      showPressed(!actions.disabled);
      done = actions.instant ?? false;
      if (done) perform('activate');
      if (done || !actions.onLongPress) return;
      timer = setTimeout(() => {
        done = true;
        perform('longpress');
      }, LONG_PRESS_MS);
    },
    tapped: () => void (done || perform('activate')),
    ended: () => {
      clearTimeout(timer);
      showPressed(false);
    },
  };
}
