import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useActions } from '../store/StoreProvider';
import { ConfirmSheet } from '../ui/overlay/ConfirmSheet';

type FormExit = {
  /** Runs `submit` at most once, however often it is called. `submit` may then leave the screen without the prompt. */
  submitOnce: (submit: () => void) => void;
  /** Render this in the screen. */
  discardPrompt: ReactNode;
};

/** Asks before the user leaves a form that has unsaved changes. */
export function useFormExit(hasChanges: boolean): FormExit {
  const navigation = useNavigation();
  const { dismissMessage } = useActions();
  const isSubmittedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // An Undo from the previous screen could remove what the form is about to edit.
  useEffect(() => dismissMessage(), [dismissMessage]);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSubmittedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function submitOnce(submit: () => void): void {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    submit();
  }

  const discardPrompt = blockedAction && (
    <ConfirmSheet
      title="Discard your changes?"
      description="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { submitOnce, discardPrompt };
}
