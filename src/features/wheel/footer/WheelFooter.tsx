import type { ReactNode } from 'react';
import { EmptyWheelActions } from './EmptyWheelActions';
import { PlannedBlockRow } from './PlannedBlockRow';
import { RunningTimerRow } from './RunningTimerRow';
import { findById } from '../../../domain/collections';
import { joinDetails } from '../../../domain/format/quantities';
import { findNextBlock } from '../../../domain/planning/progress';
import type { WheelFilter } from '../../../domain/schema/settings';
import type { EmptyWheelReason } from '../../../domain/wheel/eligibility';
import { getActiveFilter } from '../../../domain/wheel/wheelFilter';
import { useActions, useAppState, useDocumentField } from '../../../store/StoreProvider';
import { AppText } from '../../../ui/AppText';
import { Chip } from '../../../ui/controls/Chip';
import { useIsCompactWindow } from '../../../ui/hooks/useIsCompactWindow';
import { Row } from '../../../ui/Stack';
import { TILE_COLORS } from '../../../ui/theme/colors';

type WheelFooterProps = { emptyReason: EmptyWheelReason | null; isDisabled: boolean };

export function WheelFooter({ emptyReason, isDisabled }: WheelFooterProps): ReactNode {
  const session = useDocumentField('focusSession');
  const filter = useAppState((state) => getActiveFilter(state.document.settings, state.today));
  const nextBlock = useAppState(({ document, today, now }) =>
    document.entitlement.pro ? findNextBlock(document, today, now) : undefined,
  );

  if (session) return <RunningTimerRow session={session} />;
  if (!emptyReason && !filter && !nextBlock) return !isDisabled && <LeverHint />;
  return (
    <>
      {emptyReason ? (
        <EmptyWheelActions reason={emptyReason} />
      ) : (
        filter && <ActiveFilterChip filter={filter} isDisabled={isDisabled} />
      )}
      {nextBlock && <PlannedBlockRow block={nextBlock} isDisabled={isDisabled} />}
    </>
  );
}

/** Fills the room that a tall window reserves for messages. */
function LeverHint(): ReactNode {
  const hasMessage = useAppState((state) => state.message !== null);
  const isCompact = useIsCompactWindow();
  if (hasMessage || isCompact) return null;
  return (
    <AppText color="textMuted" align="center" maxFontSizeMultiplier={1.2}>
      Drag the lever down, or just tap it.
    </AppText>
  );
}

function ActiveFilterChip({ filter, isDisabled }: { filter: WheelFilter; isDisabled: boolean }): ReactNode {
  const actions = useActions();
  const tags = useDocumentField('tags');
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
        maxFontScale={1.3}
        isDisabled={isDisabled}
        onPress={() => actions.setWheelFilter(null)}
      />
    </Row>
  );
}
