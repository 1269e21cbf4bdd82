// Scores to start from, and the Library and the sheets as a user works them.
import { expect } from '@playwright/test';
import { launchWithFiles, savedText } from './files';

const WHOLE_NOTE = '<note concertMidi="72" spellingStep="C" durationBase="whole"/>';

/** A .musil file. Each measure is given by its attributes, and holds a whole note. */
export function musil({ title = '練習曲', instrumentId = 'concert', modifiedAt = '', measures = [''] }) {
  const body = measures.map((attributes) => `<measure ${attributes}>${WHOLE_NOTE}</measure>`).join('');
  const date = modifiedAt && ` modifiedAt="${modifiedAt}"`;
  return `<musil version="1"${date}><title>${title}</title><part id="P1" instrumentId="${instrumentId}"><voice>${body}</voice></part></musil>`;
}

export async function openOnlyScore(page) {
  await page.getByTestId('library-row').tap();
  await expect(page.getByTestId('staff')).toBeVisible();
}

export async function launchIntoScore(page, score) {
  await launchWithFiles(page, { 'score.musil': musil(score) });
  await openOnlyScore(page);
}

export async function startNewScore(page) {
  await page.getByTestId('library-menu').tap();
  await page.getByTestId('library-new').tap();
}

/** Fills a sheet's fields by testID: lists by option value, switches by `true`, and boxes by text. */
export async function fillIn(page, values) {
  for (const [testID, value] of Object.entries(values)) {
    const field = page.getByTestId(testID);
    if (value === true) await field.tap();
    else if (await field.evaluate((element) => element.tagName === 'SELECT'))
      await field.selectOption(`${value}`);
    else await field.fill(`${value}`);
  }
}

/** `position` counts from 1. */
export async function openMeasureSheet(page, position) {
  await page.getByTestId(`measure-${position}`).tap();
  await page.getByTestId('measure-settings').tap();
}

/** Opens Measure Settings on the measure at this 1-based position, fills it in and presses a button. */
export async function editMeasure(page, position, values, button = 'measure-apply') {
  await openMeasureSheet(page, position);
  await fillIn(page, values);
  await page.getByTestId(button).tap();
  if (button.startsWith('insert')) await toastHasLanded(page);
}

/** A toast slides in over the toolbar, and would take a tap that is meant for it. */
export async function toastHasLanded(page) {
  await expect(page.getByTestId('measure-apply')).toHaveCount(0);
  await page.waitForFunction(() => {
    const [toast, toolbar] = ['[data-testid=toast]', '[role=toolbar]'].map((selector) =>
      document.querySelector(selector)?.getBoundingClientRect(),
    );
    return !toast || toast.top >= toolbar.bottom;
  });
}

/** Leaves the editor, which saves, and gives the attributes of each measure in the file. */
export async function saveAndReadMeasures(page) {
  await page.getByTestId('back').tap();
  await expect(page.getByTestId('library-row')).toBeVisible();
  return [...(await savedText(page)).matchAll(/<measure\b([^>]*)>/g)].map(([, attributes]) =>
    Object.fromEntries([...attributes.matchAll(/(\w+)="([^"]*)"/g)].map(([, name, value]) => [name, value])),
  );
}

/** `{ position: value }` for the measures that state the attribute. */
export function stated(measures, name) {
  return Object.fromEntries(
    measures.flatMap((measure, index) => (name in measure ? [[index + 1, measure[name]]] : [])),
  );
}
