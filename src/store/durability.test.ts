import fc from 'fast-check';
import { createTestStore } from '../../test/createTestStore';
import { buildActivity, buildDocument } from '../../test/factories';
import { createFakeFileStore } from '../../test/fakes/fakeFileStore';
import { getPropertyOptions } from '../../test/propertyOptions';
import { createRange } from '../domain/collections';
import { BACKUP_FILE_NAME, MAIN_FILE_NAME, TEMPORARY_FILE_NAME } from '../storage/fileNames';
import { loadDocument } from '../storage/loadDocument';
import { SAVE_DELAY_MILLISECONDS } from '../storage/saveQueue';

const OLD_DOCUMENT = buildDocument({ activities: [buildActivity({ name: 'Old' })] });
const NEW_DOCUMENT = buildDocument({ activities: [buildActivity({ name: 'New' })] });

/** The number of file steps that succeed, and whether later ones do again (a failure) or not (a kill). */
const arbitraryFault = fc.record({ remainingStepCount: fc.nat(12), isFailureTransient: fc.boolean() });

/** Launches once for each fault, and then once without. Resolves the document that the user can reach. */
async function relaunch(files, launchFaults) {
  const disk = createFakeFileStore(files.files);
  for (const [timestamp, fault] of launchFaults.entries()) {
    await Promise.allSettled([loadDocument(Object.assign(disk, fault), timestamp)]);
  }
  const result = await loadDocument(Object.assign(disk, { remainingStepCount: Infinity }), 99);
  return result.document ?? result.previousDocument;
}

test('D2: a fault at any step of a save, and of the launches after it, leaves the old or the new document', async () => {
  await fc.assert(
    fc.asyncProperty(
      arbitraryFault,
      fc.array(arbitraryFault, { maxLength: 2 }),
      async (fault, launchFaults) => {
        const { actions, services, getDocument } = createTestStore(OLD_DOCUMENT);
        Object.assign(services.documentFiles, fault);

        actions.setDailyLimit(3);
        await jest.advanceTimersByTimeAsync(SAVE_DELAY_MILLISECONDS);

        expect([OLD_DOCUMENT, getDocument()]).toContainEqual(
          await relaunch(services.documentFiles, launchFaults),
        );
      },
    ),
    getPropertyOptions(300),
  );
});

test('a fault at any step of a restore leaves the old or the new document', async () => {
  await fc.assert(
    fc.asyncProperty(
      arbitraryFault,
      fc.array(arbitraryFault, { maxLength: 2 }),
      async (fault, launchFaults) => {
        const { actions, services } = createTestStore(OLD_DOCUMENT);
        Object.assign(services.documentFiles, fault);

        await actions.replaceDocument(NEW_DOCUMENT);

        expect([OLD_DOCUMENT, NEW_DOCUMENT]).toContainEqual(
          await relaunch(services.documentFiles, launchFaults),
        );
      },
    ),
    getPropertyOptions(300),
  );
});

test('a fault at any step of a recovery leaves the last good copy reachable', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(BACKUP_FILE_NAME, TEMPORARY_FILE_NAME),
      fc.array(arbitraryFault, { maxLength: 3 }),
      async (goodFileName, launchFaults) => {
        const files = createFakeFileStore([
          [MAIN_FILE_NAME, '{"cut'],
          [goodFileName, JSON.stringify(OLD_DOCUMENT)],
        ]);

        expect(await relaunch(files, launchFaults)).toEqual(OLD_DOCUMENT);
      },
    ),
    getPropertyOptions(300),
  );
});

test('a restore that cannot be saved keeps the current document', async () => {
  const { actions, services, getDocument } = createTestStore(OLD_DOCUMENT);
  services.documentFiles.remainingStepCount = 3;

  expect(await actions.replaceDocument(NEW_DOCUMENT)).toBe(false);
  expect(getDocument()).toEqual(OLD_DOCUMENT);
});

test('a double tap on Replace keeps the old data as the previous document', async () => {
  const { actions } = createTestStore(OLD_DOCUMENT);

  const results = await Promise.all([
    actions.replaceDocument(NEW_DOCUMENT),
    actions.replaceDocument(NEW_DOCUMENT),
  ]);

  expect(results).toEqual([true, true]);
  expect(await actions.readPreviousDocument()).toEqual(OLD_DOCUMENT);
});

test('a burst of 20 changes writes once', async () => {
  const { actions, services } = createTestStore(OLD_DOCUMENT);

  createRange(20).forEach((index) => actions.setDailyLimit(index + 1));
  await jest.advanceTimersByTimeAsync(10 * SAVE_DELAY_MILLISECONDS);

  expect(services.documentFiles.writeCount).toBe(1);
});

test('the spin starts before its save does', () => {
  const { actions, services, stateStore } = createTestStore(OLD_DOCUMENT);

  actions.pullLever();

  expect([stateStore.getState().isSpinning, services.documentFiles.writeCount]).toEqual([true, 0]);
});

test('leaving the foreground saves pending changes at once', async () => {
  const { actions, services, startBackgroundTasks } = createTestStore(OLD_DOCUMENT);
  const stopBackgroundTasks = startBackgroundTasks();
  actions.setDailyLimit(3);

  services.device.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);
  stopBackgroundTasks();

  expect(JSON.parse(services.documentFiles.files.get(MAIN_FILE_NAME)).settings.defaultDailyLimit).toBe(3);
});
