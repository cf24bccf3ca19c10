import { screen } from '@testing-library/react-native';

import { GradedReport } from '@/app/report/GradedReport';
import { DISK_FULL_MESSAGE } from '@/test/fakes/stores';
import { openNewPlan, openPlanScreen, playPassage } from '@/test/harness/coach';
import { advanceTime, pressControl } from '@/test/harness/renderApp';

const MONDAY = new Date(2027, 0, 18);

function readPlan(app, pieceId) {
  return app.services.storage.getRecord({ name: 'plan', id: pieceId });
}

async function readPlanStatus(app, pieceId) {
  return (await app.services.storage.getPieceSummaries([pieceId]))[0].plan.status;
}

async function openSecondPlan(app) {
  await app.navigateTo('Plan', { pieceId: 'ode-to-joy' });
  await advanceTime(500);
}

describe('making a plan', () => {
  it("says that it uses the week's plan before spending it", async () => {
    const { app } = await openPlanScreen();
    expect(screen.getByText(/uses your one new plan for the week.*Monday 18 January/)).toBeOnTheScreen();
    expect(await app.services.storage.getRecord({ name: 'weeklyQuota' })).toBeUndefined();
  });

  it('acceptance check 8: a second plan in the week shows the limit and a working fallback', async () => {
    const { app } = await openNewPlan();
    await openSecondPlan(app);
    expect(screen.getByText(/Monday 18 January.*Practise in Play mode with loop\./)).toBeOnTheScreen();
    expect(await readPlan(app, 'ode-to-joy')).toMatchObject({ failureReason: 'weekly_limit' });
    expect(await readPlanStatus(app, 'ode-to-joy')).toBe('locked');

    await pressControl('Play with loop');
    expect(await screen.findByRole('switch', { name: 'Loop' })).toBeChecked();
  });

  it('offers the refused plan again on Monday', async () => {
    const { app } = await openNewPlan();
    await openSecondPlan(app);
    await openSecondPlan(await app.relaunchApp({ date: MONDAY }));
    expect(screen.getByRole('button', { name: 'Make this plan' })).toBeOnTheScreen();
  });

  it('stops showing the limit in the Library on Monday', async () => {
    const { app } = await openNewPlan();
    await openSecondPlan(app);
    await (await app.relaunchApp({ date: MONDAY })).navigateTo('Tabs', { screen: 'Library' });
    expect(await screen.findByRole('button', { name: /^Ode to Joy, .*No plan yet/ })).toBeOnTheScreen();
  });

  it('does not refund the plan of a deleted piece', async () => {
    const { app, pieceId } = await openNewPlan();
    await app.services.storage.deletePiece(pieceId);
    await openSecondPlan(app);
    expect(screen.getByText('This week’s plan is used')).toBeOnTheScreen();
  });

  it.each([
    ['R: R | R |', 'There are no notes to practise', 'Open the Library', 'Library'],
    ['R: [C2 C4 C6]/1 |', 'This needs more than two hands', 'Play with loop', 'Player'],
  ])('explains why "%s" has no plan, and offers a fallback', async (notation, title, action, routeName) => {
    const { app, pieceId } = await openPlanScreen({ notation });
    expect(await screen.findByText(title)).toBeOnTheScreen();
    await pressControl(action);
    expect([app.getRouteName(), await readPlanStatus(app, pieceId)]).toEqual([routeName, 'failed']);
  });

  it('explains a piece whose files are lost', async () => {
    const { app, pieceId } = await openPlanScreen();
    app.stores.files.clear();
    const relaunchedApp = await app.relaunchApp();
    await relaunchedApp.navigateTo('Plan', { pieceId });
    await advanceTime(500);
    expect(screen.getByText('This file could not be read.')).toBeOnTheScreen();
    expect(await readPlan(relaunchedApp, pieceId)).toMatchObject({ failureReason: 'unreadable' });
  });
});

describe('practising', () => {
  it('takes a piece from a new plan to its last chapter', async () => {
    const { app, pieceId } = await openNewPlan();
    await pressControl('Continue');
    const announcements = [];
    do {
      if (announcements.length > 0) await pressControl('Next passage');
      await playPassage(app);
      announcements.push(screen.getByText(/^(Drill done|Passage passed)$/).props.children[0]);
    } while (screen.queryByRole('button', { name: 'Next passage' }));
    await pressControl('See plan');

    expect(announcements).toEqual([
      'Drill done',
      'Drill done',
      'Passage passed',
      'Passage passed',
      'Passage passed',
    ]);
    expect(app.services.haptics.notifySuccess).toHaveBeenCalledTimes(5);
    expect(screen.getByText('Plan passed')).toBeOnTheScreen();
    expect(await app.services.storage.listRuns(pieceId)).toHaveLength(5);
  });

  it('acceptance check 10: with the left hand off, the app plays it and only the right hand is scored', async () => {
    const { app, pieceId } = await openNewPlan();
    await pressControl('Try now: As written');
    await pressControl('Left hand', 'switch');
    await playPassage(app);

    const { storage, audioOutput } = app.services;
    const [run] = await storage.listRuns(pieceId);
    const { grade } = await storage.getRun(pieceId, run.id);
    const scoredHands = grade.passes.flatMap(({ noteResults }) => noteResults.map(({ hand }) => hand));
    expect(audioOutput.getHeardEvents().flatMap(({ pitch }) => pitch ?? [])).toEqual([48, 47, 48, 43]);
    expect([grade.overall, scoredHands]).toEqual([100, Array(13).fill('R')]);
  });

  it('says which changed setting kept a run from passing', async () => {
    const { app } = await openNewPlan();
    await pressControl('Try now: As written');
    await pressControl('Decrease tempo');
    await playPassage(app);
    expect(screen.getByText('To pass, you need 100% tempo or faster.')).toBeOnTheScreen();
    expect(app.services.haptics.notifySuccess).not.toHaveBeenCalled();
  });

  it('keeps a changed tempo for Try again', async () => {
    const { app } = await openNewPlan();
    await pressControl('Try now: As written');
    await pressControl('Decrease tempo');
    await playPassage(app);
    await pressControl('Try again');
    expect(screen.getByText('95%')).toBeOnTheScreen();
  });

  it('returns to the tempo of the plan for Play the passage', async () => {
    const { app } = await openNewPlan();
    await pressControl('Try now: As written');
    await pressControl('Decrease tempo');
    await playPassage(app);
    await pressControl('Play the passage');
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it('leads from a passed plan to Grade', async () => {
    const { app } = await openNewPlan({ notation: 'tempo: 160\nR: C4/1 | D |' });
    await pressControl('Continue');
    await playPassage(app);
    await pressControl('See plan');
    await pressControl('Grade it');
    expect(app.getRouteName()).toBe('Player');
  });

  describe('after looping the worst bars', () => {
    async function loopWorstBars() {
      const opened = await openNewPlan();
      await pressControl('Try now: As written');
      await playPassage(opened.app, 'learner');
      await pressControl('Loop worst bars');
      opened.app.pianist.setStyle('perfect');
      await advanceTime(8000);
      await pressControl('Stop');
      await advanceTime(500);
      return opened;
    }

    it('leads back to the whole passage', async () => {
      await loopWorstBars();
      expect(screen.getByText('Now play bars 1–4 right through.')).toBeOnTheScreen();
    });

    it('stores the run under the bars of the loop', async () => {
      const { app, pieceId } = await loopWorstBars();
      const runs = await app.services.storage.listRuns(pieceId);
      expect(runs.map(({ barNumbers }) => barNumbers)).toEqual([
        [2, 2],
        [1, 4],
      ]);
    });
  });

  it('expects blocked chords in their blocked form', async () => {
    const notation = 'tempo: 160\nL: C3/8 G E G C A F A | B2 G3 D G C G E G |';
    const { app, pieceId } = await openNewPlan({ notation });
    await pressControl('Continue');
    await playPassage(app);
    expect(await app.services.storage.listRuns(pieceId)).toMatchObject([{ overall: 100, notesHeard: 12 }]);
  });

  it('shows the blocked form again when the run is reopened', async () => {
    const notation = 'tempo: 160\nL: C3/8 G E G C A F A | B2 G3 D G C G E G |';
    const { app, pieceId } = await openNewPlan({ notation });
    await pressControl('Continue');
    await playPassage(app);
    const [{ id: runId }] = await app.services.storage.listRuns(pieceId);
    await (await app.relaunchApp()).navigateTo('Report', { pieceId, runId });
    await advanceTime(1000);
    const [firstBar] = screen.UNSAFE_getByType(GradedReport).props.score.bars;
    expect(firstBar.voices[0].chords.map(({ notes }) => notes.length)).toEqual([3, 3]);
  });

  it('skips a passage', async () => {
    await openNewPlan();
    await pressControl('Skip this passage');
    expect(await screen.findByRole('button', { name: 'Start: Hands together, slowly' })).toBeOnTheScreen();
  });

  it('keeps a pass that could not be saved, and saves it on retry', async () => {
    const { app, pieceId } = await openNewPlan();
    await pressControl('Try now: As written');
    app.stores.faults.failWrites({ message: DISK_FULL_MESSAGE });
    await playPassage(app);
    app.stores.faults.clear();
    await pressControl('Save this run');

    expect(await screen.findByText('Passage passed')).toBeOnTheScreen();
    expect((await readPlan(app, pieceId)).currentPassageId).toBe('5-8-as_written');
  });

  it('saves an unsaved pass with the next attempt', async () => {
    const { app, pieceId } = await openNewPlan();
    await pressControl('Try now: As written');
    app.stores.faults.failWrites({ message: DISK_FULL_MESSAGE });
    await playPassage(app);
    app.stores.faults.clear();
    await pressControl('Try again');
    await pressControl('Decrease tempo');
    await playPassage(app);

    expect((await readPlan(app, pieceId)).currentPassageId).toBe('5-8-as_written');
  });

  it('offers the next passage only once the pass is saved', async () => {
    const { app } = await openNewPlan();
    await pressControl('Try now: As written');
    app.stores.faults.failWrites({ message: DISK_FULL_MESSAGE });
    await playPassage(app);
    expect(screen.queryByRole('button', { name: 'Next passage' })).toBeNull();

    app.stores.faults.clear();
    await pressControl('Save my pass');
    expect(await screen.findByRole('button', { name: 'Next passage' })).toBeOnTheScreen();
  });

  it('keeps a pass when the plan is rebuilt', async () => {
    const { app } = await openNewPlan();
    await pressControl('Try now: As written');
    await playPassage(app);
    await pressControl('Back');
    await pressControl('Rebuild plan');
    await pressControl('Rebuild');
    expect(await screen.findByText('Plan rebuilt. Your passes are kept.')).toBeOnTheScreen();
    expect(screen.getByText('Study · 3 of 5 passages done')).toBeOnTheScreen();
  });
});
