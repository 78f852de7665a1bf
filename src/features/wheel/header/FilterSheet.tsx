import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toggleValue } from '../../../domain/collections';
import { formatActivityCount } from '../../../domain/format/quantities';
import { sortByName } from '../../../domain/names';
import { getActiveFilter } from '../../../domain/wheel/wheelFilter';
import { useActions, useAppState, useDocumentField } from '../../../store/StoreProvider';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/controls/Button';
import { Chip } from '../../../ui/controls/Chip';
import { ChipGroup } from '../../../ui/controls/ChipGroup';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { Sheet } from '../../../ui/overlay/Sheet';

const TIME_OPTIONS = [
  { value: null, label: 'Any' },
  ...[15, 30, 60].map((minutes) => ({ value: minutes, label: `${minutes} min` })),
];

export function FilterSheet({
  eligibleCount,
  onClose,
}: {
  eligibleCount: number;
  onClose: () => void;
}): ReactNode {
  const actions = useActions();
  const tags = useDocumentField('tags');
  const activeFilter = useAppState((state) => getActiveFilter(state.document.settings, state.today));
  const maxMinutes = activeFilter?.maxMinutes ?? null;
  const tagIds = activeFilter?.tagIds ?? [];

  return (
    <Sheet title="Narrow the wheel" onClose={onClose}>
      <AppText variant="overline" color="textMuted">
        I have
      </AppText>
      <SegmentedControl
        label="I have"
        options={TIME_OPTIONS}
        value={maxMinutes}
        onChange={(minutes) => actions.setWheelFilter({ maxMinutes: minutes, tagIds })}
      />
      {tags.length > 0 && (
        <View>
          <AppText variant="overline" color="textMuted">
            Any of these tags
          </AppText>
          <ChipGroup>
            {sortByName(tags).map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                isSelected={tagIds.includes(id)}
                onPress={() => actions.setWheelFilter({ maxMinutes, tagIds: toggleValue(tagIds, id) })}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      <AppText
        color="textMuted"
        aria-live="polite"
      >{`${formatActivityCount(eligibleCount)} on the wheel. A filter lasts until tomorrow.`}</AppText>
      <Button label="Show the wheel" onPress={onClose} />
    </Sheet>
  );
}
