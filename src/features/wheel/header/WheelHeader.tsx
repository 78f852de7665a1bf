import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DailyProgress } from './DailyProgress';
import { FilterSheet } from './FilterSheet';
import { SetupSwitcherSheet } from './SetupSwitcherSheet';
import { BUILT_IN_SETUP_NAME, getActiveSetup } from '../../../domain/setups/setups';
import type { WheelEvaluation } from '../../../domain/wheel/eligibility';
import { getActiveFilter } from '../../../domain/wheel/wheelFilter';
import { useAppState } from '../../../store/StoreProvider';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/controls/IconButton';
import { PressableScale } from '../../../ui/controls/PressableScale';
import { useIsCompactWindow } from '../../../ui/hooks/useIsCompactWindow';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Stack';
import { MIN_TOUCH_TARGET, SCREEN_GUTTER, SPACING } from '../../../ui/theme/layout';

/** A longer setup name gets the smaller type. */
const MAX_LARGE_TITLE_LENGTH = 9;

export function WheelHeader({
  evaluation,
  isDisabled,
}: {
  evaluation: WheelEvaluation;
  isDisabled: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const setupName = useAppState((state) => getActiveSetup(state.document)?.name ?? BUILT_IN_SETUP_NAME);
  const isFiltered = useAppState((state) => getActiveFilter(state.document.settings, state.today) !== null);
  const [openSheet, setOpenSheet] = useState<'switcher' | 'filter' | null>(null);
  const isCompact = useIsCompactWindow();
  const closeSheet = () => setOpenSheet(null);

  return (
    <Column gap="xs" style={styles.header}>
      <Row gap="sm">
        <PressableScale
          label={setupName}
          accessibilityHint="Switches the setup"
          disabled={isDisabled}
          onPress={() => setOpenSheet('switcher')}
          style={styles.switcher}
        >
          <AppText
            variant={isCompact || setupName.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.title}
          >
            {setupName}
          </AppText>
          <Icon name="chevron-down" size={20} />
        </PressableScale>
        {evaluation.entries.length > 0 && (
          <IconButton
            label="Filter"
            icon={isFiltered ? 'filter' : 'filter-outline'}
            variant={isFiltered ? 'accent' : 'outlined'}
            isDisabled={isDisabled}
            onPress={() => setOpenSheet('filter')}
          />
        )}
        <IconButton
          label="Wheel settings"
          icon="tune-variant"
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('WheelSettings')}
        />
      </Row>
      <DailyProgress completedCount={evaluation.completedSpinCount} dailyLimit={evaluation.dailyLimit} />
      {openSheet === 'switcher' && <SetupSwitcherSheet onClose={closeSheet} />}
      {openSheet === 'filter' && (
        <FilterSheet eligibleCount={evaluation.eligibleActivities.length} onClose={closeSheet} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm },
  switcher: { flex: 1, minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
