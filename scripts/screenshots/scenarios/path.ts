import type { Page } from '@playwright/test';

import { EMPTY_PROGRESS, passUnit } from '@/engine/path/progress';
import { fillDisk } from '@/scripts/preview/faults';
import { navigateTo, pressButton } from '@/scripts/preview/previewPage';

import { storeRecord } from '../sampleRecords';
import { type Scenario, skipTimeUntil, waitForText } from '../scenario';
import { relaunchWithRecordFault } from './recordFaults';

export async function storePassedUnits(page: Page, unitCount: number): Promise<void> {
  const unitIds = Array.from({ length: unitCount }, (_, index) => index + 1);
  const progress = unitIds.reduce((current, id) => passUnit(current, id, 100 - (id % 4) * 4), EMPTY_PROGRESS);
  await storeRecord(page, { name: 'pathProgress' }, progress);
}

async function openMap(page: Page, passedUnitCount: number): Promise<void> {
  await storePassedUnits(page, passedUnitCount);
  await navigateTo(page, 'PathMap');
  await waitForText(page, 'Beginner path');
}

async function openUnit(page: Page, unitId: number): Promise<void> {
  await navigateTo(page, 'Unit', { unitId });
  await waitForText(page, 'Play to pass');
}

async function playUnit(page: Page, unitId: number): Promise<void> {
  await navigateTo(page, 'UnitPlayer', { unitId, stage: 'pass' });
  await skipTimeUntil(page.getByLabel(/^Score \d+ out of 100/));
}

export const PATH_SCENARIOS: Scenario[] = [
  { name: 'path-map', open: (page) => openMap(page, 18) },
  { name: 'path-finished', open: (page) => openMap(page, 51) },
  {
    name: 'path-skip',
    async open(page) {
      await openMap(page, 8);
      await pressButton(page, 'Skip to…');
      await waitForText(page, /marked as skipped/);
    },
  },
  {
    name: 'path-test-out',
    async open(page) {
      await openMap(page, 0);
      await pressButton(page, 'Test out');
      await waitForText(page, 'Start the test');
    },
  },
  {
    name: 'path-loading',
    async open(page) {
      await relaunchWithRecordFault(page, 'pathProgress', 'stall');
      await navigateTo(page, 'PathMap');
      await waitForText(page, 'Opening your path');
    },
  },
  {
    name: 'path-error',
    async open(page) {
      await relaunchWithRecordFault(page, 'pathProgress', 'fail');
      await navigateTo(page, 'PathMap');
      await waitForText(page, 'Your path could not be opened');
    },
  },
  {
    name: 'path-test-passed',
    isPluggedIn: true,
    playingStyle: 'perfect',
    async open(page) {
      await navigateTo(page, 'ChapterTest', { chapterIndex: 2 });
      await skipTimeUntil(page.getByText('Chapter 3 passed'));
    },
  },
  { name: 'unit-keyboard-lesson', open: (page) => openUnit(page, 1) },
  { name: 'unit-staff-lesson', open: (page) => openUnit(page, 8) },
  { name: 'unit-note-names-lesson', open: (page) => openUnit(page, 31) },
  {
    name: 'unit-listening',
    async open(page) {
      await storePassedUnits(page, 45);
      await openUnit(page, 45);
      await pressButton(page, 'Listen');
      await waitForText(page, 'Stop');
    },
  },
  {
    name: 'unit-missing',
    async open(page) {
      await navigateTo(page, 'Unit', { unitId: 52 });
      await waitForText(page, 'This lesson was not found');
    },
  },
  {
    name: 'unit-tiles',
    async open(page) {
      await navigateTo(page, 'UnitPlayer', { unitId: 2, stage: 'pass' });
      await waitForText(page, 'Start with finger 3 on E.');
    },
  },
  { name: 'unit-passed', isPluggedIn: true, playingStyle: 'perfect', open: (page) => playUnit(page, 3) },
  { name: 'unit-wrong-keys', isPluggedIn: true, playingStyle: 'learner', open: (page) => playUnit(page, 2) },
  {
    name: 'unit-save-error',
    isPluggedIn: true,
    playingStyle: 'learner',
    async open(page) {
      await fillDisk(page);
      await playUnit(page, 7);
      await waitForText(page, 'This run is not saved yet');
    },
  },
  { name: 'unit-mistakes', isPluggedIn: true, playingStyle: 'learner', open: (page) => playUnit(page, 9) },
];
