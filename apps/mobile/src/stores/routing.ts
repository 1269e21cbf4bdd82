// The app's routes, and moving between them from outside a component.
import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';

export type Routes = {
  Library: undefined;
  Editor: undefined;
  NewScore: undefined;
  MeasureSettings: undefined;
  Tuplet: undefined;
  Instrument: undefined;
  Jump: undefined;
  Export: undefined;
  Import: undefined;
  Marks: undefined;
  Words: undefined;
  Playback: undefined;
  Credits: undefined;
  Reading: undefined;
  Transpose: undefined;
  Settings: undefined;
  Licenses: undefined;
  Help: undefined;
};

type RouteName = keyof Routes;

export const stackRef = createNavigationContainerRef<Routes>();

const waiting: (() => void)[] = [];

function whenReady(move: () => void): void {
  if (stackRef.isReady()) move();
  else waiting.push(move);
}

export function navigatorReady(): void {
  for (const move of waiting.splice(0)) move();
}

/** Screens that are already in the stack stay mounted. */
function showOnly(names: RouteName[]): void {
  stackRef.dispatch((state) => {
    const routes = names.map((name) => state.routes.find((route) => route.name === name) ?? { name });
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 } as typeof state);
  });
}

/** Going to the Library or the Editor closes every sheet. A sheet opens over whatever is showing. */
export function goTo(route: RouteName): void {
  whenReady(() => {
    if (route === 'Library') showOnly(['Library']);
    else if (route === 'Editor') showOnly(['Library', 'Editor']);
    else stackRef.navigate(route, undefined, { pop: true });
  });
}

export function goBack(): void {
  whenReady(() => {
    if (stackRef.canGoBack()) stackRef.goBack();
  });
}
