import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { compileNotation } from '@/engine/notation/compileNotation';

import { advanceTime, advanceUntil, pressControl, renderApp } from './renderApp';

/** Two short phrases: the first needs drills, and the second is easy. */
const STUDY_NOTATION = `
  title: Study
  meter: 2/4
  tempo: 160
  R: C5/8 D E F | G F E D | E F G A | G/2 || C5/2 | D | B4 | C5 |
  L: C3/2 | B2 | C3 | G2 || r/2 | r | r | C3 |
`;

async function importNotation({ storage }, notation = STUDY_NOTATION) {
  const score = compileNotation(notation);
  return (await storage.importPiece({ bytes: strToU8(notation), format: 'musicxml', score, notices: [] })).id;
}

/** Opens the Plan screen of an imported piece that has no plan yet. */
export async function openPlanScreen({ notation, ...options } = {}) {
  let pieceId;
  const app = await renderApp({
    hasKeyboard: true,
    prepare: async (services) => (pieceId = await importNotation(services, notation)),
    ...options,
  });
  await app.navigateTo('Plan', { pieceId });
  await advanceTime();
  return { app, pieceId };
}

export async function openNewPlan(options) {
  const opened = await openPlanScreen(options);
  await pressControl('Make this plan');
  return opened;
}

async function waitForReport() {
  await advanceUntil(() => screen.queryByLabelText('How scoring works'), 60_000);
  await advanceTime();
}

/** Has the simulated pianist play the passage that is open, up to its report. */
export async function playPassage(app, style = 'perfect') {
  app.pianist.setStyle(style);
  await waitForReport();
  app.pianist.setStyle('silent');
}
