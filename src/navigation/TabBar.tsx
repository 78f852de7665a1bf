import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TabParamList } from './routes';
import { AppText } from '../ui/AppText';
import { PressableScale } from '../ui/controls/PressableScale';
import { Icon, type IconName } from '../ui/Icon';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../ui/theme/layout';
import { createStylesHook } from '../ui/theme/theme';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Wheel: 'ferris-wheel',
  Activities: 'format-list-bulleted',
  AutoWeek: 'calendar-week',
  Stats: 'chart-line',
  Settings: 'cog',
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const label = descriptors[route.key]?.options.title ?? route.name;
          const color = isSelected ? 'onAccent' : 'onTabBar';

          function selectTab(): void {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
          }

          return (
            <PressableScale
              key={route.key}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={selectTab}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={TAB_ICONS[route.name as keyof TabParamList]} color={color} />
              {/* Five labels fit 320 points only at their base size. */}
              <AppText variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
                {label}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
    backgroundColor: colors.background,
  },
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.sheet,
    backgroundColor: colors.tabBarBackground,
  },
  tab: {
    flexGrow: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sheet - SPACING.xs,
  },
  selectedTab: { backgroundColor: colors.accent },
}));
