import { act, fireEvent, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { readScore } from '@/engine/parsing/readScore';
import { DISK_FULL_MESSAGE } from '@/test/fakes/stores';
import { createMelody, writeMidiFile } from '@/test/fixtures/midiFile';
import { STUDY_XML, writeMusicXml, writeNote } from '@/test/fixtures/musicXmlFile';
import { advanceTime, pressControl, renderApp } from '@/test/harness/renderApp';
import { pressAndroidBack } from '@/test/harness/system';
import { createNewRun } from '@/test/storage/sampleData';

const STUDY_BYTES = strToU8(STUDY_XML);
const SCALE_MIDI = writeMidiFile({
  title: 'Scale',
  meters: [[0, 4, 4]],
  tracks: [{ notes: createMelody([60, 62, 64, 65, 67, 69, 71, 72]) }],
});

async function openLibrary(options = {}) {
  const app = await renderApp(options);
  await app.navigateTo('Tabs', { screen: 'Library' });
  return app;
}

function importStudy({ storage }) {
  return storage.importPiece({ bytes: STUDY_BYTES, ...readScore(STUDY_BYTES, 'study.xml') });
}

async function importFile(app, name, bytes) {
  const file = app.queuePickedFile(name, bytes);
  await pressControl('Import');
  await advanceTime(500);
  return file;
}

function getStudyRow() {
  return screen.getByRole('button', { name: /^Étude, / });
}

async function runRowAction(actionName) {
  fireEvent(getStudyRow(), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

describe('the list', () => {
  it('acceptance check 1: a fresh Library shows its empty state and the built-in pieces', async () => {
    await openLibrary();
    expect(screen.getByText('No imported pieces yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Ode to Joy, .*Built-in/ })).toBeOnTheScreen();
  });

  it('hides the built-in pieces under the Imported filter', async () => {
    await openLibrary({ prepare: importStudy });
    await pressControl('Imported', 'tab');
    expect(screen.getAllByRole('button', { name: / bars, / })).toEqual([getStudyRow()]);
  });

  it('says when a search finds nothing', async () => {
    await openLibrary();
    await pressControl('Search');
    fireEvent.changeText(screen.getByLabelText('Search pieces'), 'tuba');
    expect(screen.getByText('No title or composer matches “tuba”.')).toBeOnTheScreen();
  });

  it('shows every source on "Show all pieces"', async () => {
    await openLibrary();
    await pressControl('Imported', 'tab');
    await pressControl('Search');
    fireEvent.changeText(screen.getByLabelText('Search pieces'), 'tuba');
    await pressControl('Show all pieces');
    expect(screen.getByRole('button', { name: /^Ode to Joy, / })).toBeOnTheScreen();
  });

  it("closes the search on Android's back button", async () => {
    await openLibrary();
    await pressControl('Search');
    await pressAndroidBack();
    expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  });

  it('shows the piece beside the list on a tablet', async () => {
    const app = await openLibrary({ deviceName: 'tablet' });
    await pressControl(/^Ode to Joy, /);
    expect(await screen.findByRole('heading', { name: 'Ode to Joy' })).toBeOnTheScreen();
    expect(app.getRouteName()).toBe('Library');
  });
});

describe('importing', () => {
  it('acceptance check 5: a valid MIDI file appears with its bar count', async () => {
    await importFile(await openLibrary(), 'scale.mid', SCALE_MIDI);
    expect(screen.getByRole('button', { name: /^Scale, Imported · 2 bars/ })).toBeOnTheScreen();
  });

  it('acceptance check 5: a corrupt file shows the error and adds nothing', async () => {
    const app = await openLibrary();
    await importFile(app, 'scale.mid', SCALE_MIDI.slice(0, 30));
    expect(screen.getByText('This file could not be read.')).toBeOnTheScreen();
    expect(await app.services.storage.listImportedPieces()).toEqual([]);
    expect(app.stores.files.size).toBe(0);
  });

  it("deletes the picker's copy of a refused file", async () => {
    const file = await importFile(await openLibrary(), 'scale.mid', SCALE_MIDI.slice(0, 30));
    expect(file.discard).toHaveBeenCalled();
  });

  it('leaves a pickup out of the bar count', async () => {
    const bars = [
      ['number="0" implicit="yes"', writeNote('G4', 1)],
      ['number="1"', writeNote('C5')],
    ];
    await importFile(await openLibrary(), 'upbeat.xml', strToU8(writeMusicXml([{ bars }])));
    expect(screen.getByText('Imported · 1 bar')).toBeOnTheScreen();
  });

  it('names the cause when the picker cannot copy the file', async () => {
    const app = await openLibrary();
    jest.spyOn(app.services.filePicker, 'pickFile').mockRejectedValue(new Error('download failed'));
    await pressControl('Import');
    expect(screen.getByText(/If it is in cloud storage, download it/)).toBeOnTheScreen();
  });

  it('reads a Shift_JIS title with the UTF-8-only TextDecoder of a phone', async () => {
    const xml = STUDY_XML.replace('UTF-8', 'Shift_JIS').replace('Étude', '\x8c\x8e\x8c\xf5');
    await importFile(await openLibrary(), 'study.xml', strToU8(xml, true));
    expect(screen.getByRole('button', { name: /^月光, / })).toBeOnTheScreen();
  });

  it('opens the existing piece for the same bytes', async () => {
    const app = await openLibrary({ prepare: importStudy });
    await importFile(app, 'copy.xml', STUDY_BYTES);
    expect(app.getRouteName()).toBe('PieceDetail');
    expect(await app.services.storage.listImportedPieces()).toHaveLength(1);
  });

  it('imports the parts that the user chooses', async () => {
    const app = await openLibrary();
    const parts = ['Primo', 'Secondo'].map((name) => ({ name, clefs: 'GF', bars: [writeNote('C4')] }));
    await importFile(app, 'duet.xml', strToU8(writeMusicXml(parts)));
    await pressControl(/^Secondo/, 'checkbox');
    await pressControl(/^Primo/, 'checkbox');
    await pressControl('Add piece');
    await advanceTime(500);
    expect(await app.services.storage.listImportedPieces()).toMatchObject([{ partIds: ['P2'] }]);
  });

  it('says when a file has no piano notes', async () => {
    await importFile(await openLibrary(), 'rests.xml', strToU8(writeMusicXml([{ bars: [writeNote('r')] }])));
    expect(screen.getByText('The file was read, but it has no piano notes to play.')).toBeOnTheScreen();
  });

  it('adds nothing when it is cancelled', async () => {
    const app = await openLibrary();
    app.queuePickedFile('study.xml', STUDY_BYTES);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Import' })));
    await pressControl('Cancel');
    await advanceTime(500);
    expect(await app.services.storage.listImportedPieces()).toEqual([]);
  });

  it('names the cause when the device is full', async () => {
    const app = await openLibrary();
    app.stores.faults.failWrites({ message: DISK_FULL_MESSAGE });
    await importFile(app, 'study.xml', STUDY_BYTES);
    expect(screen.getByText('This device is out of space. Free some, then try again.')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('renames a piece', async () => {
    await openLibrary({ prepare: importStudy });
    await runRowAction('rename');
    fireEvent.changeText(screen.getByLabelText('Title'), '  Study in C ');
    await pressControl('Save');
    expect(await screen.findByRole('button', { name: /^Study in C, / })).toBeOnTheScreen();
  });

  it('keeps a piece when the deletion is declined', async () => {
    await openLibrary({ prepare: importStudy });
    await runRowAction('delete');
    await pressControl('Keep');
    expect(getStudyRow()).toBeOnTheScreen();
  });

  it('acceptance check 12: the file, plan and runs of a deleted piece are gone after a relaunch', async () => {
    let pieceId;
    const prepare = async (services) => {
      pieceId = (await importStudy(services)).id;
      await services.storage.saveRun(createNewRun(services.storage, pieceId));
    };
    const app = await openLibrary({ prepare });
    await app.navigateTo('Plan', { pieceId });
    await pressControl('Make this plan');
    await pressControl('Back');
    expect(screen.getByText(/^Plan: 0 of \d+$/)).toBeOnTheScreen();
    act(() =>
      fireGestureHandler(getByGestureTestId('swipe Étude'), [{ state: State.END, translationX: -160 }]),
    );
    await advanceTime();
    await pressControl('Delete Étude');
    await pressControl('Delete');

    const { stores } = await app.relaunchApp();
    expect([...stores.files.keys()]).toEqual([]);
    expect([...stores.values].flat().filter((text) => text.includes(pieceId))).toEqual([]);
  });
});
