import { applyDateRollover } from '../../domain/rollover';
import type { Message } from '../state';
import type { StoreContext } from '../storeContext';

export type MessageActions = {
  showMessage: (message: Message) => void;
  dismissMessage: () => void;
  /** Runs a synchronous action and, if it changed the document, offers to put the previous document back. */
  runWithUndo: (text: string, runAction: () => void) => void;
};

export function createMessageActions({ stateStore, getDocument, applyChange }: StoreContext): MessageActions {
  return {
    showMessage: (message) => stateStore.setState({ message }),
    dismissMessage: () => stateStore.setState({ message: null }),
    runWithUndo(text, runAction) {
      const previousDocument = getDocument();
      runAction();
      if (getDocument() === previousDocument) return;

      // Any later change dismisses the message, so restoring the snapshot reverts this action alone.
      function undoAction(): void {
        applyChange((_document, context) => applyDateRollover(previousDocument, context));
        stateStore.setState({ celebration: null });
      }
      stateStore.setState({ message: { text, action: { label: 'Undo', onPress: undoAction } } });
    },
  };
}
