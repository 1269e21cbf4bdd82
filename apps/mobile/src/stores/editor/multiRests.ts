// The two things to do with a selected multi-measure rest: change its count, or choose a measure to write into.
import { resizeMultiRest, selectedMultiRest, selectRestMeasure, type Edit } from '@shafu/notation/edit';
import { LIMITS, measureNumber } from '@shafu/notation/model';
import { multiRestText } from '../../strings/multiRests';
import { digitsSchema } from '../fieldRules';
import { applyEdit, askAboutOpenScore, editState } from './document';
import { acceptsOtherPartsStaying } from './otherParts';
import { cancelHold } from './pad';

export async function askForRestCount(): Promise<void> {
  const state = editState();
  const rest = state && selectedMultiRest(state);
  if (!rest) return;
  cancelHold();
  const count = rest.end - rest.first;
  const answer = await askAboutOpenScore({
    title: multiRestText.countTitle,
    label: multiRestText.countLabel,
    initial: String(count),
    // A rest that is longer than entry allows can still be corrected.
    schema: digitsSchema({ min: LIMITS.restMeasures.min, max: count + LIMITS.restMeasures.max }),
    numeric: true,
  });
  if (answer === null) return;
  const resize: Edit = (now) => resizeMultiRest(now, Number(answer));
  if (await acceptsOtherPartsStaying(resize)) applyEdit(resize);
}

/** It offers the last measure, which is where an upbeat goes. */
export async function askForRestMeasure(): Promise<void> {
  const state = editState();
  const rest = state && selectedMultiRest(state);
  if (!rest) return;
  cancelHold();
  const min = measureNumber(state.score.measures, rest.first);
  const max = min + rest.end - rest.first - 1;
  const answer = await askAboutOpenScore({
    title: multiRestText.measureTitle,
    label: multiRestText.measureLabel(min, max),
    initial: String(max),
    schema: digitsSchema({ min, max }),
    numeric: true,
  });
  if (answer !== null) applyEdit((now) => selectRestMeasure(now, rest.first + Number(answer) - min));
}
