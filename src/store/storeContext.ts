import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppState, ClockState } from './state';
import type { ChangeContext } from '../domain/context';
import { toLocalDateTime } from '../domain/dates/localTime';
import { applyDateRollover } from '../domain/rollover';
import type { AppDocument } from '../domain/schema/document';
import { getToday } from '../domain/settings';
import type { Services } from '../services/ports/services';
import { createSaveQueue, type SaveQueue } from '../storage/saveQueue';

export type DocumentChange = (document: AppDocument, context: ChangeContext) => AppDocument;

/** What every action creator receives. */
export type StoreContext = {
  services: Services;
  stateStore: StoreApi<AppState>;
  saveQueue: SaveQueue;
  getDocument: () => AppDocument;
  captureContext: () => ChangeContext;
  /** The one way to change the document. It applies the date rules first and refreshes the clock state. */
  applyChange: (change: DocumentChange) => void;
};

export function createStoreContext(services: Services, initialDocument: AppDocument): StoreContext {
  const { clock, locale, generateId, getRandomInteger, logger } = services;

  function captureContext(): ChangeContext {
    return { timestamp: clock.getTimestamp(), timeZone: clock.getTimeZone(), generateId, getRandomInteger };
  }

  function getClockState(document: AppDocument, context: ChangeContext): ClockState {
    return {
      today: getToday(document, context),
      now: toLocalDateTime(context.timestamp, context.timeZone),
      utcOffsetMinutes: context.timeZone.getUtcOffsetMinutes(context.timestamp),
      is24HourClock: locale.is24HourClock(),
    };
  }

  const stateStore = createStore<AppState>(() => ({
    ...getClockState(initialDocument, captureContext()),
    document: initialDocument,
    isSaveFailing: false,
    message: null,
    celebration: null,
    isSpinning: false,
    stopFraction: 0.5,
    notificationPermission: null,
  }));

  function getDocument(): AppDocument {
    return stateStore.getState().document;
  }

  function applyChange(change: DocumentChange): void {
    const context = captureContext();
    const { document: previousDocument, message } = stateStore.getState();
    const document = change(applyDateRollover(previousDocument, context), context);
    const isMessageStale = document !== previousDocument && message?.action !== undefined;
    stateStore.setState({
      ...getClockState(document, context),
      document,
      message: isMessageStale ? null : message,
    });
  }

  const saveQueue = createSaveQueue({
    files: services.documentFiles,
    getDocument,
    onSuccess: () => stateStore.setState({ isSaveFailing: false }),
    onFailure: (error) => {
      logger.logError('saveDocument', error);
      stateStore.setState({ isSaveFailing: true });
    },
  });
  stateStore.subscribe((state, previousState) => {
    if (state.document !== previousState.document) saveQueue.scheduleSave();
  });

  return { services, stateStore, saveQueue, getDocument, captureContext, applyChange };
}
