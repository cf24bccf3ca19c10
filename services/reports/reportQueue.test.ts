import { DEFAULT_SETTINGS } from '@/constants/settings';
import { createFakeReportSink } from '@/test/fakes/reportSink';
import { createMemoryStores } from '@/test/fakes/stores';
import { flushPromises, launchStorage } from '@/test/storage/launchStorage';

const EVENT = { area: 'audio', code: 'load_failed' };

async function launchWithSink({ isUnreachable = false } = {}) {
  const downstreamSink = Object.assign(createFakeReportSink(), { isUnreachable });
  return { ...(await launchStorage(createMemoryStores(), downstreamSink)), downstreamSink };
}

function readQueue(stores) {
  return JSON.parse(stores.values.get('v1:reportQueue') ?? '[]');
}

function turnReportsOff(storage) {
  return storage.updateRecord({ name: 'settings' }, () => ({ ...DEFAULT_SETTINGS, reportsEnabled: false }));
}

it('delivers an event and removes it from the queue', async () => {
  const { reportSink, stores, downstreamSink } = await launchWithSink();

  reportSink.send(EVENT);
  await flushPromises();

  expect(downstreamSink.events).toEqual([EVENT]);
  expect(readQueue(stores)).toEqual([]);
});

it('keeps an event on the device when there is no downstream sink', async () => {
  const { reportSink, stores } = await launchStorage();

  reportSink.send(EVENT);
  await flushPromises();

  expect(readQueue(stores)).toEqual([EVENT]);
});

it('delivers events in order at the next launch when the sink was unreachable', async () => {
  const { reportSink, stores, downstreamSink } = await launchWithSink({ isUnreachable: true });
  reportSink.send({ area: 'midi', code: 'first' });
  reportSink.send({ area: 'midi', code: 'second' });
  await flushPromises();

  downstreamSink.isUnreachable = false;
  await launchStorage(stores, downstreamSink);

  expect(downstreamSink.events.map((event) => event.code)).toEqual(['first', 'second']);
});

it('drops the oldest events beyond 200', async () => {
  const { reportSink, stores } = await launchWithSink({ isUnreachable: true });

  for (let index = 0; index < 205; index++) reportSink.send({ area: 'midi', code: `code_${index}` });
  await flushPromises();

  const codes = readQueue(stores).map((event) => event.code);
  expect([codes.length, codes[0], codes[199]]).toEqual([200, 'code_5', 'code_204']);
});

it('queues and delivers nothing while reports are off', async () => {
  const { storage, reportSink, stores, downstreamSink } = await launchWithSink();
  await turnReportsOff(storage);

  reportSink.send(EVENT);
  await flushPromises();

  expect(downstreamSink.events).toEqual([]);
  expect(readQueue(stores)).toEqual([]);
});

it('empties the queue when reports are turned off', async () => {
  const { storage, reportSink, stores } = await launchWithSink({ isUnreachable: true });
  reportSink.send(EVENT);
  await flushPromises();

  await turnReportsOff(storage);

  expect(readQueue(stores)).toEqual([]);
});

it('stores only the area and the code', async () => {
  const { reportSink, stores } = await launchStorage();

  reportSink.send({ ...EVENT, title: 'My piece' });
  await flushPromises();

  expect(readQueue(stores)).toEqual([EVENT]);
});

it('makes two write attempts, not a loop, when the queue itself cannot be written', async () => {
  const { reportSink, stores } = await launchWithSink();
  stores.faults.failWrites();

  reportSink.send(EVENT);
  await flushPromises();

  expect(stores.faults.getWriteCount()).toBe(2);
});
