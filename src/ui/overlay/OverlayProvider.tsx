import { PortalProvider } from '@gorhom/portal';
import { createContext, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Counts an overlay as open until the returned function is called. */
type RegisterOverlay = () => () => void;

export const RegisterOverlayContext = createContext<RegisterOverlay | null>(null);

/** Hosts overlays above the navigators, and hides the screens from screen readers while one is open. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  const [registerOverlay] = useState<RegisterOverlay>(() => () => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  });

  return (
    <RegisterOverlayContext value={registerOverlay}>
      <PortalProvider>
        <View style={styles.screens} aria-hidden={overlayCount > 0} collapsable={false}>
          {children}
        </View>
      </PortalProvider>
    </RegisterOverlayContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
