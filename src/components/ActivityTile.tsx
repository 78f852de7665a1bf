import type { ReactNode } from 'react';
import type { Activity } from '../domain/schema/activity';
import { IconTile } from '../ui/IconTile';
import { TILE_COLORS } from '../ui/theme/colors';

/** `activity` is `undefined` for a deleted one. */
export function ActivityTile({
  activity,
  size,
}: {
  activity: Activity | undefined;
  size?: number;
}): ReactNode {
  return (
    <IconTile
      icon={activity?.icon ?? 'delete-outline'}
      color={activity?.color ?? TILE_COLORS.neutral}
      size={size}
    />
  );
}
