import { createContext, type ReactNode, useContext, useEffect } from 'react';
import { useStore } from 'zustand';
import type { AppActions, AppStore } from './createAppStore';
import type { AppState } from './state';
import type { AppDocument } from '../domain/schema/document';

const AppStoreContext = createContext<AppStore | null>(null);

export function StoreProvider({ store, children }: { store: AppStore; children: ReactNode }): ReactNode {
  useEffect(() => store.startBackgroundTasks(), [store]);
  return <AppStoreContext value={store}>{children}</AppStoreContext>;
}

function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useAppStore was called outside StoreProvider');
  return store;
}

/** `selector` must return a stored value or a primitive. Derive new objects in the component. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useAppStore().stateStore, selector);
}

export function useDocument(): AppDocument {
  return useAppState((state) => state.document);
}

export function useDocumentField<Key extends keyof AppDocument>(key: Key): AppDocument[Key] {
  return useAppState((state) => state.document[key]);
}

export function useToday(): AppState['today'] {
  return useAppState((state) => state.today);
}

export function useActions(): AppActions {
  return useAppStore().actions;
}
