import { createAppStore } from './createAppStore';
import { createTestStore } from '../../test/createTestStore';
import { buildPlannedDocument, TODAY } from '../../test/factories';
import { toIsoString } from '../domain/dates/localTime';

function exportWeek({ actions }, weekStart = TODAY) {
  return actions.exportPlan(weekStart, jest.fn());
}

/** A store whose four blocks are in the calendar. The fake behaves like the platform of the Jest preset. */
async function createExportedStore() {
  const store = createTestStore(buildPlannedDocument(4));
  await exportWeek(store);
  return { ...store, calendar: store.services.calendar, getPlan: () => store.getDocument().weekPlans[0] };
}

test('C1: blocks at 09:00 in Berlin are at 08:00Z before the DST change and 07:00Z after it', async () => {
  const document = buildPlannedDocument(2);
  const [plan] = document.weekPlans;
  [plan.weekStart, plan.blocks[0].date, plan.blocks[1].date] = ['2027-03-22', '2027-03-27', '2027-03-28'];
  const store = createTestStore(document, { timeZone: 'Europe/Berlin' });

  await exportWeek(store, '2027-03-22');

  expect(store.services.calendar.data.events.map((event) => toIsoString(event.startTimestamp))).toEqual([
    '2027-03-27T08:00:00.000Z',
    '2027-03-28T07:00:00.000Z',
  ]);
});

test('C2: exporting twice after Regenerate leaves exactly 4 events', async () => {
  const store = await createExportedStore();

  store.actions.generatePlan(store.getPlan(), TODAY);
  await exportWeek(store);
  await exportWeek(store);

  expect(store.calendar.data.events).toHaveLength(4);
});

test('C3: the events of a deleted activity go with the next export', async () => {
  const store = await createExportedStore();

  store.actions.deleteActivity(store.getDocument().activities[0].id);
  await exportWeek(store);

  expect(store.calendar.data.events).toEqual([]);
});

test.each([
  ['one event', (calendar) => calendar.deleteEvent(calendar.data.events[0].id)],
  ['the whole calendar', (calendar) => calendar.deleteCalendar(calendar.data.calendars[0].id)],
])(
  'C4: after the user deletes %s, an export gives one event per block',
  async (_name, deleteFromCalendar) => {
    const store = await createExportedStore();
    await deleteFromCalendar(store.calendar);

    await exportWeek(store);

    expect(store.calendar.data.events.map((event) => event.id).sort()).toEqual(
      store
        .getPlan()
        .blocks.map((block) => block.calendarEventId)
        .sort(),
    );
  },
);

test('a moved block updates its event and leaves the others alone', async () => {
  const store = await createExportedStore();

  store.actions.moveBlock(store.getPlan().blocks[1], { date: TODAY, minuteOfDay: 720 });

  expect((await exportWeek(store)).summary).toEqual({
    added: 0,
    updated: 1,
    removed: 0,
    unchanged: 3,
    failed: 0,
  });
});

test('an update keeps what the user wrote in the notes', async () => {
  const store = await createExportedStore();
  store.calendar.data.events[1].notes = 'Bring the library card';

  store.actions.moveBlock(store.getPlan().blocks[1], { date: TODAY, minuteOfDay: 720 });
  await exportWeek(store);

  expect(store.calendar.data.events[1].notes).toContain('Bring the library card');
});

test('a failed call is counted, and its block keeps no event id', async () => {
  const store = createTestStore(buildPlannedDocument(2));
  store.services.calendar.remainingWriteCount = 1;

  const { summary } = await exportWeek(store);

  expect(summary).toMatchObject({ added: 1, failed: 1 });
  expect(store.getDocument().weekPlans[0]).toMatchObject({
    status: 'saved',
    blocks: [{ calendarEventId: expect.any(String) }, { calendarEventId: null }],
  });
});

test.each([0, 1, 2, 3, 4])(
  'an export that is killed after %i events leaves no duplicates after the next one',
  async (writeCount) => {
    const document = buildPlannedDocument(4);
    const { services, ...killedStore } = createTestStore(document);
    services.calendar.remainingWriteCount = writeCount;
    await exportWeek(killedStore);
    services.calendar.remainingWriteCount = Infinity;

    await exportWeek(createAppStore(services, document));

    expect(services.calendar.data).toMatchObject({ calendars: { length: 1 }, events: { length: 4 } });
  },
);

test('two exports at once make no duplicates', async () => {
  const store = createTestStore(buildPlannedDocument(4));

  await Promise.all([exportWeek(store), exportWeek(store)]);

  expect(store.services.calendar.data.events).toHaveLength(4);
});

test('stored ids that name events of another calendar leave those events alone', async () => {
  const document = buildPlannedDocument(1);
  Object.assign(document.weekPlans[0], {
    calendarId: 'personal',
    removedEventIds: ['dinner'],
  }).blocks[0].calendarEventId = 'dentist';
  const store = createTestStore(document);
  const personalEvents = ['dentist', 'dinner'].map((id) => ({
    id,
    calendarId: 'personal',
    title: id,
    notes: '',
    startTimestamp: 0,
    endTimestamp: 1,
  }));
  Object.assign(store.services.calendar.data, {
    calendars: [{ id: 'personal', isOwn: false }],
    events: personalEvents.map((event) => ({ ...event })),
  });

  await exportWeek(store);

  expect(store.services.calendar.data.events.filter((event) => event.calendarId === 'personal')).toEqual(
    personalEvents,
  );
});

test('exporting another week leaves this week’s events alone', async () => {
  const store = await createExportedStore();

  store.actions.generatePlan(store.getPlan(), '2027-01-18');
  await exportWeek(store, '2027-01-18');

  expect(store.calendar.data.events).toHaveLength(8);
});
