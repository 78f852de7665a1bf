import type { ReactNode } from 'react';
import { findById } from '../../../domain/collections';
import { joinDetails } from '../../../domain/format/quantities';
import type { EmptyWheelReason } from '../../../domain/wheel/eligibility';
import { getActiveFilter } from '../../../domain/wheel/wheelFilter';
import { useActions, useAppState, useDocumentField } from '../../../store/StoreProvider';
import { Chip } from '../../../ui/controls/Chip';
import { Row } from '../../../ui/Stack';
import { TILE_COLORS } from '../../../ui/theme/colors';
import { EmptyWheelActions } from './EmptyWheelActions';
import { PlannedBlockRow } from './PlannedBlockRow';
import { RunningTimerRow } from './RunningTimerRow';

type WheelFooterProps = { emptyReason: EmptyWheelReason | null; isDisabled: boolean };

export function WheelFooter({ emptyReason, isDisabled }: WheelFooterProps): ReactNode {
  const session = useDocumentField('focusSession');
  if (session) return <RunningTimerRow session={session} />;
  return (
    <>
      {emptyReason ? (
        <EmptyWheelActions reason={emptyReason} />
      ) : (
        <ActiveFilterChip isDisabled={isDisabled} />
      )}
      <PlannedBlockRow isDisabled={isDisabled} />
    </>
  );
}

function ActiveFilterChip({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const actions = useActions();
  const tags = useDocumentField('tags');
  const filter = useAppState((state) => getActiveFilter(state.document.settings, state.today));
  if (!filter) return null;

  const summary = joinDetails([
    filter.maxMinutes !== null && `I have ${filter.maxMinutes} min`,
    ...filter.tagIds.map((tagId) => findById(tags, tagId)?.name),
  ]);
  return (
    <Row justify="center">
      <Chip
        label={summary}
        accessibleName={`Clear filter: ${summary}`}
        icon="filter"
        trailingIcon="close"
        fillColor={TILE_COLORS.yellow}
        isDisabled={isDisabled}
        onPress={() => actions.setWheelFilter(null)}
      />
    </Row>
  );
}
