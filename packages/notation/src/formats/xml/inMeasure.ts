// Says where in a file a refusal arose.
import { Refusal } from '../../model';
import { xmlStrings } from '../../strings/xml';

/** Runs `work`, and names the measure in whatever it refuses. */
export function inMeasure<Result>(index: number, work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    throw error instanceof Refusal ? new Refusal(xmlStrings.inMeasure(index + 1, error.message)) : error;
  }
}
