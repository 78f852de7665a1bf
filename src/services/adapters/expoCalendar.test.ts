import { createExpoCalendar } from './expoCalendar';

const DETAILS = { title: 'Read', notes: 'marker', startTimestamp: 1000, endTimestamp: 2000 };
const NATIVE_EVENT = {
  id: '1',
  calendarId: 'own',
  title: 'Read',
  notes: null,
  startDate: '2027-01-11T09:00:00.000Z',
  endDate: '2027-01-11T09:30:00.000Z',
};

/** The adapter on a stub of `expo-calendar/legacy`. */
function createAdapter(platform, moduleFunctions) {
  const constants = {
    EntityTypes: { EVENT: 'event' },
    SourceType: { CALDAV: 'caldav', LOCAL: 'local' },
    CalendarAccessLevel: { OWNER: 'owner' },
  };
  return createExpoCalendar(async () => ({ ...constants, ...moduleFunctions }), platform);
}

describe('creating the calendar on iOS', () => {
  const getSourcesAsync = async () => [
    { id: 'device', type: 'local' },
    { id: 'work', type: 'exchange' },
    { id: 'cloud', type: 'caldav' },
  ];

  test('C5: tries the default source, then CalDAV, then local', async () => {
    const createCalendarAsync = jest
      .fn()
      .mockRejectedValueOnce(new Error('refused'))
      .mockRejectedValueOnce(new Error('refused'))
      .mockResolvedValue('new');

    expect(await createAdapter('ios', { getSourcesAsync, createCalendarAsync }).createCalendar()).toBe('new');
    expect(createCalendarAsync.mock.calls.map(([details]) => details.sourceId)).toEqual([
      undefined,
      'cloud',
      'device',
    ]);
  });

  test('C5: rejects when every source refuses', async () => {
    const adapter = createAdapter('ios', {
      getSourcesAsync,
      createCalendarAsync: jest.fn().mockRejectedValue(new Error('refused')),
    });

    await expect(adapter.createCalendar()).rejects.toThrow('all 3 sources');
  });
});

test('on Android the calendar is visible, synced and in a local account', async () => {
  const createCalendarAsync = jest.fn();

  await createAdapter('android', { createCalendarAsync }).createCalendar();

  expect(createCalendarAsync.mock.calls[0][0]).toMatchObject({
    source: { isLocalAccount: true, type: 'LOCAL' },
    accessLevel: 'owner',
    isVisible: true,
    isSynced: true,
  });
});

test('listing calendars asks for event calendars only', async () => {
  const getCalendarsAsync = jest.fn().mockResolvedValue([]);

  await createAdapter('ios', { getCalendarsAsync }).listOwnCalendarIds();

  expect(getCalendarsAsync).toHaveBeenCalledWith('event');
});

test.each([
  ['ios', ['1', '2']],
  ['android', ['1']],
])('on %s the own calendars are %j', async (platform, expectedIds) => {
  const calendars = [
    { id: '1', title: 'Whirligig', name: 'app.whirligig.plan', allowsModifications: true },
    { id: '2', title: 'Whirligig', name: 'personal', allowsModifications: true },
    { id: '3', title: 'Family', name: 'family', allowsModifications: true },
  ];

  expect(
    await createAdapter(platform, { getCalendarsAsync: async () => calendars }).listOwnCalendarIds(),
  ).toEqual(expectedIds);
});

test.each([
  ['ios', 'ERR_EVENT_NOT_FOUND'],
  ['android', 'E_EVENT_NOT_FOUND'],
])('on %s the code %s means that the event is missing', async (platform, code) => {
  expect(
    await createAdapter(platform, { getEventAsync: jest.fn().mockRejectedValue({ code }) }).getEvent('1'),
  ).toBeNull();
});

test('another error of getEventAsync is not taken for a missing event', async () => {
  const error = { code: 'E_MISSING_PERMISSIONS' };

  await expect(
    createAdapter('android', { getEventAsync: jest.fn().mockRejectedValue(error) }).getEvent('1'),
  ).rejects.toBe(error);
});

test('listing events drops those of other calendars', async () => {
  const getEventsAsync = async () => [NATIVE_EVENT, { ...NATIVE_EVENT, id: '2', calendarId: 'personal' }];

  expect(await createAdapter('ios', { getEventsAsync }).listEvents('own', 0, 1)).toMatchObject([
    { id: '1', notes: '' },
  ]);
});

test.each([
  ['ios', 'GMT+1', {}],
  ['android', 'Europe/Berlin', { timeZone: 'Europe/Berlin' }],
])(
  'on %s an update sends Date values and the user’s own fields',
  async (platform, timeZone, expectedZoneFields) => {
    const userFields = { alarms: [{ relativeOffset: -5 }], location: 'Library', availability: 'free' };
    const updateEventAsync = jest.fn();

    await createAdapter(platform, {
      getEventAsync: async () => ({ ...NATIVE_EVENT, ...userFields, timeZone }),
      updateEventAsync,
    }).updateEvent('1', DETAILS);

    expect(updateEventAsync).toHaveBeenCalledWith('1', {
      title: 'Read',
      notes: 'marker',
      startDate: new Date(1000),
      endDate: new Date(2000),
      allDay: false,
      ...userFields,
      ...expectedZoneFields,
    });
  },
);
