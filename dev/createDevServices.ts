import { isRunningInExpoGo } from 'expo';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { type BillingState, createFakeBilling } from './billing.fake';
import { addBrowserStandIns } from './browserStandIns';
import type { DevOptions, DevStorage } from './devOptions';
import { installScenario } from './scenarios';
import { createDeviceServices } from '../src/services/createDeviceServices';
import type { Billing } from '../src/services/ports/billing';
import type { CalendarPort } from '../src/services/ports/calendar';
import type { Services } from '../src/services/ports/services';
import { createFakeCalendar } from '../test/fakes/fakeCalendar';

const PURCHASE_KEY = 'dev-purchase.txt';
const CALENDAR_KEY = 'dev-calendar.json';

const fileStorage: DevStorage = {
  getItem(key) {
    const file = new File(Paths.document, key);
    return file.exists ? file.textSync() : null;
  },
  setItem: (key, value) => new File(Paths.document, key).writeSync(value),
};

function createBilling(storage: DevStorage, state: BillingState | undefined): Billing {
  if (state === 'free' || state === 'pro') storage.setItem(PURCHASE_KEY, state);
  const storedState = storage.getItem(PURCHASE_KEY) === 'pro' ? 'pro' : 'free';
  return createFakeBilling(state ?? storedState, () => storage.setItem(PURCHASE_KEY, 'pro'));
}

function createCalendar(storage: DevStorage, options: DevOptions): CalendarPort {
  const storedData = options.scenario === undefined ? storage.getItem(CALENDAR_KEY) : null;
  const calendar = createFakeCalendar({
    platform: Platform.OS,
    data: storedData === null ? undefined : JSON.parse(storedData),
    onChange: (data) => storage.setItem(CALENDAR_KEY, JSON.stringify(data)),
  });
  calendar.isPermissionGranted = options.calendar !== 'denied';
  calendar.isCreationRefused = options.calendar === 'refuses';
  return calendar;
}

/** The device services, with the sandbox store and the stand-ins that the platform needs. */
export async function createDevServices(options: DevOptions): Promise<Services> {
  const isBrowser = Platform.OS === 'web';
  const storage = isBrowser ? localStorage : fileStorage;
  const deviceServices = isBrowser
    ? addBrowserStandIns(createDeviceServices(), options)
    : createDeviceServices();
  const scenario =
    options.scenario === undefined ? undefined : await installScenario(options.scenario, deviceServices);
  // Expo Go has no calendar module.
  const needsFakeCalendar = isBrowser || isRunningInExpoGo() || options.calendar !== undefined;

  return {
    ...deviceServices,
    ...scenario?.overrideServices?.(deviceServices),
    billing: createBilling(storage, options.billing ?? scenario?.billing),
    calendar: needsFakeCalendar ? createCalendar(storage, options) : deviceServices.calendar,
  };
}
