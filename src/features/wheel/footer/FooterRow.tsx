import type { ReactNode } from 'react';
import { ActivityTile } from '../../../components/ActivityTile';
import { useActivity } from '../../../components/useActivity';
import { AppText } from '../../../ui/AppText';
import { Button, type ButtonProps } from '../../../ui/controls/Button';
import { Column, Row } from '../../../ui/Stack';

/** Larger text would leave no room for the wheel. */
const MAX_FONT_SCALE = 1.3;

type FooterRowProps = {
  activityId: string;
  detail: string;
  button: Pick<ButtonProps, 'label' | 'variant' | 'isDisabled' | 'onPress'>;
};

export function FooterRow({ activityId, detail, button }: FooterRowProps): ReactNode {
  const activity = useActivity(activityId);
  return (
    <Row gap="md">
      <ActivityTile activity={activity} />
      <Column flex={1} accessible>
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {activity?.name}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </AppText>
      </Column>
      <Button {...button} isCompact />
    </Row>
  );
}
