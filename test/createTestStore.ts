import { Platform } from 'react-native';
import { NOW } from './factories';
import { createFakeServices } from './fakes/fakeServices';
import { createIntlTimeZone } from '../src/services/adapters/intlTimeZone';
import { MAIN_FILE_NAME } from '../src/storage/fileNames';
import { createAppStore } from '../src/store/createAppStore';

/** Fake services at a fixed time, with `document` on disk and a store account that agrees with it. */
export function createTestServices(document, { now = NOW, timeZone = 'UTC' } = {}) {
  jest.useFakeTimers({ now: Date.parse(now) });
  const services = createFakeServices(Platform.OS);
  services.device.timeZone = createIntlTimeZone(timeZone);
  if (document) services.documentFiles.files.set(MAIN_FILE_NAME, JSON.stringify(document));
  if (document?.entitlement.pro) services.billing.state = 'pro';
  return services;
}

export function createTestStore(document, options = {}) {
  const services = createTestServices(document, options);
  const store = createAppStore(services, document);
  return { ...store, services, getDocument: () => store.stateStore.getState().document };
}
