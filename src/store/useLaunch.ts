import { useEffect, useState } from 'react';
import { type AppStore, createAppStore } from './createAppStore';
import type { AppDocument } from '../domain/schema/document';
import type { Services } from '../services/ports/services';
import { loadDocument } from '../storage/loadDocument';

/** Only `ready` has a store, so nothing is saved over a file that could not be loaded. */
export type Launch =
  | { kind: 'loading' }
  | { kind: 'ready'; store: AppStore }
  | { kind: 'read-error' | 'newer-version'; retryLoad: () => void }
  | {
      kind: 'corrupt';
      previousDocument: AppDocument | undefined;
      continueWithDocument: (document: AppDocument) => void;
    };

async function runLaunch(services: Services, setLaunch: (launch: Launch) => void): Promise<void> {
  const retryLoad = () => void runLaunch(services, setLaunch);

  function continueWithDocument(document: AppDocument): void {
    const store = createAppStore(services, document);
    void store.actions.saveDocument();
    setLaunch({ kind: 'ready', store });
  }

  try {
    const result = await loadDocument(services.documentFiles, services.clock.getTimestamp());
    if (result.kind === 'loaded')
      setLaunch({ kind: 'ready', store: createAppStore(services, result.document) });
    else if (result.kind === 'corrupt') setLaunch({ ...result, continueWithDocument });
    else setLaunch({ ...result, retryLoad });
  } catch (error) {
    services.logger.logError('loadDocument', error);
    setLaunch({ kind: 'read-error', retryLoad });
  }
}

export function useLaunch(services: Services): Launch {
  const [launch, setLaunch] = useState<Launch>({ kind: 'loading' });
  useEffect(() => void runLaunch(services, setLaunch), [services]);
  return launch;
}
