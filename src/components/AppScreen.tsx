import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { Notices } from './Notices';
import { Screen, type ScreenProps } from '../ui/screen/Screen';
import { ScreenFocusContext } from '../ui/screen/ScreenFocusContext';
import { Column } from '../ui/Stack';

type AppScreenProps = Omit<ScreenProps, 'isAboveTabBar' | 'hasFooterDivider'> & {
  /** Reserves room, so that a message does not resize the content. */
  minFooterHeight?: number;
};

/** A `Screen` inside the navigators. The focused one shows the app's notices above its footer. */
export function AppScreen({ footer, minFooterHeight, ...screenProps }: AppScreenProps): ReactNode {
  const isFocused = useIsFocused();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <ScreenFocusContext value={isFocused}>
      <Screen
        {...screenProps}
        isAboveTabBar={isAboveTabBar}
        hasFooterDivider={footer !== undefined && !isAboveTabBar && !screenProps.hasSunburst}
        footer={
          <Column gap="sm" justify="center" style={{ minHeight: minFooterHeight }}>
            {isFocused && <Notices />}
            {footer}
          </Column>
        }
      />
    </ScreenFocusContext>
  );
}
