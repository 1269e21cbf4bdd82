// Whether the Editor screen has finished loading, for files that must wait for it.
import { goTo } from '../routing';

let ready = false;
const waiting: (() => void)[] = [];

export function editorReady(): void {
  ready = true;
  for (const resume of waiting.splice(0)) resume();
}

export function editorGone(): void {
  ready = false;
}

/** Goes to the editor, and resolves once it has loaded. */
export async function bringUpEditor(): Promise<void> {
  goTo('Editor');
  if (!ready) await new Promise<void>((resume) => waiting.push(resume));
}
