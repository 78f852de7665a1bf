import { type ReactNode, useEffect } from 'react';
import type { Message } from '../store/state';
import { useActions, useAppState } from '../store/StoreProvider';
import { Banner } from '../ui/feedback/Banner';
import { MessageBar } from '../ui/feedback/MessageBar';
import { useAnnouncement } from '../ui/hooks/useAnnouncement';
import { useIsScreenReaderEnabled } from '../ui/hooks/useIsScreenReaderEnabled';
import { DURATIONS } from '../ui/theme/motion';

/** The failed-save banner and the current message. */
export function Notices(): ReactNode {
  const actions = useActions();
  const isSaveFailing = useAppState((state) => state.isSaveFailing);
  // The celebration covers the screen, so the message and its timeout wait for it.
  const message = useAppState((state) => (state.celebration ? null : state.message));
  return (
    <>
      {isSaveFailing && (
        <Banner
          text="Couldn’t save your changes. Is your phone’s storage full?"
          action={{ label: 'Retry', onPress: actions.saveDocument }}
        />
      )}
      {message && <TimedMessage message={message} />}
    </>
  );
}

function TimedMessage({ message }: { message: Message }): ReactNode {
  const { dismissMessage } = useActions();
  const timeout = useIsScreenReaderEnabled() ? DURATIONS.messageWithScreenReader : DURATIONS.message;
  const { text, action } = message;
  useAnnouncement(text);

  useEffect(() => {
    const timer = setTimeout(dismissMessage, timeout);
    return () => clearTimeout(timer);
  }, [message, timeout, dismissMessage]);

  function runAction(): void {
    dismissMessage();
    action?.onPress();
  }

  return <MessageBar text={text} action={action && { label: action.label, onPress: runAction }} />;
}
