import type { ReactNode } from 'react';
import { formatActivityCount, joinDetails } from '../domain/format/quantities';
import type { Setup } from '../domain/schema/activity';
import { BUILT_IN_SETUP_NAME, getSetupActivities, getWheelActivities } from '../domain/setups/setups';
import { createSegments } from '../domain/wheel/segments';
import { useDocumentField } from '../store/StoreProvider';
import { WheelThumbnail } from '../ui/art/WheelThumbnail';
import { ListRow } from '../ui/rows/ListRow';

type SetupRowProps = {
  /** `undefined` is the built-in wheel. */
  setup: Setup | undefined;
  controls?: ReactNode;
  onPress: () => void;
};

export function SetupRow({ setup, controls, onPress }: SetupRowProps): ReactNode {
  const activities = useDocumentField('activities');
  const categories = useDocumentField('categories');
  const settings = useDocumentField('settings');
  const isActive = settings.activeSetupId === (setup?.id ?? null);
  return (
    <ListRow
      title={setup?.name ?? BUILT_IN_SETUP_NAME}
      subtitle={joinDetails([
        formatActivityCount(getSetupActivities(activities, setup).length),
        `${setup?.dailyLimit ?? settings.defaultDailyLimit} a day`,
      ])}
      status={isActive ? { text: 'In use', color: 'primary' } : undefined}
      leading={
        <WheelThumbnail
          sectors={createSegments(getWheelActivities(activities, setup), { categories, settings })}
        />
      }
      controls={controls}
      onPress={onPress}
    />
  );
}
