import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { SettingsRow } from './SettingsRow';
import { PURCHASE_TEXTS } from '../../components/purchaseTexts';
import { useActions, useDocumentField } from '../../store/StoreProvider';
import { AppText } from '../../ui/AppText';
import { RaisedPressable } from '../../ui/controls/RaisedPressable';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Column } from '../../ui/Stack';
import { TILE_COLORS } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/layout';
import { createStylesHook } from '../../ui/theme/theme';

export function ProCard(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { pro } = useDocumentField('entitlement');
  const status = pro ? 'Active. Thank you kindly!' : 'Plan your week with Auto-Week';
  return (
    <RaisedPressable
      label={`Whirligig Pro. ${status}`}
      surfaceStyle={styles.card}
      onPress={() =>
        pro ? navigation.navigate('Tabs', { screen: 'AutoWeek' }) : navigation.navigate('Paywall')
      }
    >
      <IconTile icon="crown" color={TILE_COLORS.yellow} size={46} />
      <Column flex={1}>
        <AppText variant="heading" color="onPrimary">
          Whirligig Pro
        </AppText>
        <AppText variant="smallLabel" color="onPrimary">
          {status}
        </AppText>
      </Column>
      <Icon name="chevron-right" color="onPrimary" />
    </RaisedPressable>
  );
}

export function RestorePurchasesRow(): ReactNode {
  const actions = useActions();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    setIsRestoring(true);
    const result = await actions.restorePurchases();
    setIsRestoring(false);
    actions.showMessage({ text: PURCHASE_TEXTS[result] });
  }

  return (
    <SettingsRow
      title="Restore purchases"
      subtitle={isRestoring ? 'Asking the store…' : 'If you bought Pro before'}
      icon="crown-outline"
      tileColor="yellow"
      isDisabled={isRestoring}
      onPress={restorePurchases}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.md, backgroundColor: colors.primary },
}));
