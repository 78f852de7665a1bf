import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useActivity } from '../../../components/useActivity';
import { SLOT_MINUTES } from '../../../domain/planning/blocks';
import type { PlanBlock } from '../../../domain/schema/plan';
import { AppText } from '../../../ui/AppText';
import { Icon, resolveIconName } from '../../../ui/Icon';
import { RADII } from '../../../ui/theme/layout';
import { createStylesHook } from '../../../ui/theme/theme';

export function BlockFace({ block }: { block: PlanBlock }): ReactNode {
  const styles = useStyles();
  const activity = useActivity(block.activityId);
  const color = block.done ? 'textMuted' : 'onAccent';
  return (
    <View
      style={[
        styles.face,
        block.done ? [styles.done, { borderColor: activity?.color }] : { backgroundColor: activity?.color },
      ]}
    >
      <Icon
        name={block.done ? 'check-bold' : resolveIconName(activity?.icon ?? '')}
        size={17}
        color={color}
      />
      {block.minutes > SLOT_MINUTES && (
        <AppText
          variant="micro"
          color={color}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.name}
        >
          {activity?.name}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.sm,
    borderWidth: 1.5,
    borderColor: colors.onAccent,
  },
  done: { borderWidth: 2, backgroundColor: colors.background },
  name: { alignSelf: 'stretch' },
}));
