import { screen } from '@testing-library/react-native';
import { buildActivity, buildDocument, buildSession } from '../../../test/factories';
import {
  advanceTime,
  getButton,
  pressButtons,
  readStoredDocument,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { BACKUP_FILE_NAME, MAIN_FILE_NAME } from '../../storage/fileNames';
import { SAVE_DELAY_MILLISECONDS } from '../../storage/saveQueue';

const DOCUMENT = buildDocument({ activities: [buildActivity()] });
const SAVE_FAILURE = /Couldn’t save your changes/;

function renderCorruptApp() {
  return renderApp(undefined, {
    configure: ({ documentFiles }) =>
      documentFiles.files.set(MAIN_FILE_NAME, '{"cut').set(BACKUP_FILE_NAME, JSON.stringify(DOCUMENT)),
  });
}

async function failToSaveChange() {
  const services = await renderApp(DOCUMENT);
  services.documentFiles.isDiskFull = true;
  await pressButtons('Wheel settings', 'Increase Daily limit');
  await advanceTime(SAVE_DELAY_MILLISECONDS);
  return services;
}

test('after corruption the earlier copy can be restored', async () => {
  const services = await renderCorruptApp();

  await pressButtons('Restore the earlier copy');

  expect(await readStoredDocument(services)).toEqual(DOCUMENT);
});

test('after corruption "Start fresh" is not asked about again', async () => {
  const services = await renderCorruptApp();
  await pressButtons('Start fresh');

  await restartApp(services);

  expect(getButton('Skip')).toBeOnTheScreen();
});

test('a read error offers Retry, which opens the untouched data', async () => {
  const { documentFiles } = await renderApp(DOCUMENT, {
    configure: (services) => (services.documentFiles.isReadFailing = true),
  });
  documentFiles.isReadFailing = false;

  await pressButtons('Retry');

  expect(screen.getByLabelText('Wheel with 1 activity')).toBeOnTheScreen();
});

test('a newer document asks for an update and is never written over', async () => {
  const services = await renderApp({ ...DOCUMENT, schemaVersion: 2 });

  expect(screen.getByText('Time for an update')).toBeOnTheScreen();
  expect((await readStoredDocument(services)).schemaVersion).toBe(2);
});

test('D1: a disk that fills during a save shows the failure, and the last good document loads', async () => {
  const services = await failToSaveChange();
  expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();

  await restartApp(services);

  expect(screen.getByText('0 of 8 today')).toBeOnTheScreen();
});

test.each(['Retry', 'Increase Daily limit'])(
  'the failed-save banner goes when "%s" saves',
  async (buttonName) => {
    const services = await failToSaveChange();
    services.documentFiles.isDiskFull = false;

    await pressButtons(buttonName);
    await advanceTime(SAVE_DELAY_MILLISECONDS);

    expect(screen.queryByText(SAVE_FAILURE)).toBeNull();
  },
);

test('after a render error the data can still be exported', async () => {
  const services = await renderApp({
    ...DOCUMENT,
    focusSession: buildSession({ activityId: DOCUMENT.activities[0].id }),
  });
  services.keepAwake.acquireWakeLock = () => {
    throw new Error('Simulated render error');
  };
  // React reports the caught error to the console.
  console.error.mockImplementationOnce(jest.fn());

  await pressButtons('Open timer', 'Export JSON');

  expect(JSON.parse(services.device.sharedTexts[0]).activities).toEqual(DOCUMENT.activities);
});
