import type { BillingState } from './billing.fake';
import { addGeneratedActivities, addGeneratedHistory } from './generatedData';
import { addLongNames, addSamplePlan, createOnboardedDocument, createSampleDocument } from './sampleData';
import { addNamedActivities } from '../src/domain/activities/pastedList';
import type { ChangeContext } from '../src/domain/context';
import { MILLISECONDS_PER_MINUTE } from '../src/domain/dates/timeOfDay';
import { startSpinSession } from '../src/domain/focus/session';
import { type AppDocument, SCHEMA_VERSION } from '../src/domain/schema/document';
import { setDailyLimit } from '../src/domain/setups/setups';
import { pickActivity } from '../src/domain/wheel/pick';
import type { Services } from '../src/services/ports/services';
import { deleteDocumentFiles } from '../src/storage/deleteFiles';
import { BACKUP_FILE_NAME, MAIN_FILE_NAME } from '../src/storage/fileNames';
import { createSeededRandom } from '../test/seededRandom';

type Scenario = {
  /** File contents by name. An object is stored as JSON. */
  createFiles: (context: ChangeContext) => Record<string, string | object>;
  billing?: BillingState;
  overrideServices?: (services: Services) => Partial<Services>;
};

function fromDocument(
  createDocument: (context: ChangeContext) => AppDocument,
  billing: BillingState = 'free',
): Scenario {
  return { billing, createFiles: (context) => ({ [MAIN_FILE_NAME]: createDocument(context) }) };
}

function addRunningTimer(document: AppDocument, elapsedMinutes: number, context: ChangeContext): AppDocument {
  const startContext = {
    ...context,
    timestamp: context.timestamp - elapsedMinutes * MILLISECONDS_PER_MINUTE,
  };
  return startSpinSession(pickActivity(document, startContext), startContext);
}

function rejectOperation(): Promise<never> {
  return Promise.reject(new Error('The scenario fails this file operation'));
}

export const SCENARIOS: Record<string, Scenario> = {
  'first-launch': { billing: 'free', createFiles: () => ({}) },
  empty: fromDocument(createOnboardedDocument),
  sample: fromDocument((context) => createSampleDocument(context)),
  planned: fromDocument((context) => addSamplePlan(createSampleDocument(context), context), 'pro'),
  'one-completion': fromDocument((context) =>
    addGeneratedHistory(
      addNamedActivities(createOnboardedDocument(), ['Read'], context),
      { dayCount: 1, completionCount: 1, spinCount: 1 },
      context,
    ),
  ),
  year: fromDocument((context) => createSampleDocument(context, 365)),
  'many-activities': fromDocument((context) =>
    addGeneratedActivities(createOnboardedDocument(), 500, context),
  ),
  'long-names': fromDocument((context) => addLongNames(createOnboardedDocument(), context)),
  'limit-reached': fromDocument((context) => setDailyLimit(createSampleDocument(context), 3)),
  'all-done': fromDocument((context) => {
    const document = addGeneratedHistory(
      addNamedActivities(createOnboardedDocument(), ['Read'], context),
      { dayCount: 1, completionCount: 1, spinCount: 1 },
      context,
    );
    return { ...document, activities: document.activities.map((activity) => ({ ...activity, dailyMax: 1 })) };
  }),
  timer: fromDocument((context) => addRunningTimer(createSampleDocument(context), 6, context)),
  'timer-ended': fromDocument((context) => addRunningTimer(createSampleDocument(context), 90, context)),
  corrupt: {
    createFiles: (context) => ({
      [MAIN_FILE_NAME]: '{"schemaVersion":1,"activ',
      [BACKUP_FILE_NAME]: createSampleDocument(context),
    }),
  },
  'newer-version': { createFiles: () => ({ [MAIN_FILE_NAME]: { schemaVersion: SCHEMA_VERSION + 1 } }) },
  'read-error': {
    ...fromDocument(createOnboardedDocument),
    overrideServices: ({ documentFiles }) => ({
      documentFiles: { ...documentFiles, readText: rejectOperation },
    }),
  },
  'disk-full': {
    ...fromDocument((context) => createSampleDocument(context)),
    overrideServices: ({ documentFiles, cacheFiles }) => ({
      documentFiles: { ...documentFiles, writeText: rejectOperation },
      cacheFiles: { ...cacheFiles, writeText: rejectOperation },
    }),
  },
  /** Opening the timer throws. */
  crash: {
    ...fromDocument((context) => addRunningTimer(createSampleDocument(context), 6, context)),
    overrideServices: () => ({
      keepAwake: {
        acquireWakeLock() {
          throw new Error('The scenario fails this screen');
        },
      },
    }),
  },
};

/** Replaces the app's files with those of the scenario. */
export async function installScenario(
  name: string,
  { documentFiles, clock, generateId }: Services,
): Promise<Scenario> {
  const scenario = SCENARIOS[name];
  if (!scenario)
    throw new Error(`Unknown scenario "${name}". The scenarios are: ${Object.keys(SCENARIOS).join(', ')}`);

  const context = {
    timestamp: clock.getTimestamp(),
    timeZone: clock.getTimeZone(),
    generateId,
    getRandomInteger: createSeededRandom(7),
  };
  await deleteDocumentFiles(documentFiles);
  for (const [fileName, content] of Object.entries(scenario.createFiles(context))) {
    await documentFiles.writeText(fileName, typeof content === 'string' ? content : JSON.stringify(content));
  }
  return scenario;
}
