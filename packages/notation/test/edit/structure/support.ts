import { setMeasure } from '../../../src/edit';
import { readMusil, writeMusil } from '../../../src/formats/musil';
import { statesSetting } from '../../../src/model';
import { caret } from '../../support/editing';

export const set = (state, measure, changes, count) => setMeasure(caret(state, measure), changes, count);

export const saved = ({ score, cursor }) => ({ score: readMusil(writeMusil(score)), cursor });

/** The 1-based measures that state the setting. */
export const changesAt = ({ score }, name) =>
  score.measures.flatMap((measure, index, all) =>
    statesSetting(name, measure, all[index - 1]) ? [index + 1] : [],
  );
