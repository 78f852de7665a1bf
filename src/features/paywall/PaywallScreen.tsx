import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useProduct } from './useProduct';
import { AppScreen } from '../../components/AppScreen';
import { BackButton } from '../../components/BackButton';
import { PURCHASE_TEXTS } from '../../components/purchaseTexts';
import type { StackScreenProps } from '../../navigation/routes';
import { useActions } from '../../store/StoreProvider';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/controls/Button';
import { TextButton } from '../../ui/controls/TextButton';
import { Banner } from '../../ui/feedback/Banner';
import { useIsCompactWindow } from '../../ui/hooks/useIsCompactWindow';
import { IconTile } from '../../ui/IconTile';
import { Mascot } from '../../ui/mascot/Mascot';
import { ListRow } from '../../ui/rows/ListRow';
import { RowGroup } from '../../ui/rows/RowGroup';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';
import { Column } from '../../ui/Stack';
import { TILE_COLORS } from '../../ui/theme/colors';

const BENEFITS = [
  {
    icon: 'calendar-week',
    color: TILE_COLORS.mint,
    title: 'Auto-Week',
    subtitle: 'Your goals, fitted to your free time',
  },
  {
    icon: 'gesture-tap-hold',
    color: TILE_COLORS.sky,
    title: 'Drag to adjust',
    subtitle: 'Move or remove any block',
  },
  {
    icon: 'calendar-export',
    color: TILE_COLORS.coral,
    title: 'Straight to your calendar',
    subtitle: 'Export again any time, no duplicates',
  },
];

type Request = 'buyPro' | 'restorePurchases';

export function PaywallScreen({ navigation }: StackScreenProps<'Paywall'>): ReactNode {
  const actions = useActions();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactWindow();
  const { product, reloadProduct } = useProduct();
  const [pendingRequest, setPendingRequest] = useState<Request | null>(null);
  const [requestError, setRequestError] = useState<string>();
  const error = requestError ?? (product.kind === 'unavailable' ? PURCHASE_TEXTS.unavailable : undefined);

  async function sendRequest(request: Request): Promise<void> {
    setRequestError(undefined);
    setPendingRequest(request);
    const result = await actions[request]();
    setPendingRequest(null);
    if (result !== 'pro') {
      setRequestError(PURCHASE_TEXTS[result]);
      return;
    }
    actions.showMessage({ text: PURCHASE_TEXTS.pro });
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'AutoWeek' });
  }

  function renderMainButton(): ReactNode {
    if (product.kind === 'loading')
      return <Button label="Checking the price…" isBusy onPress={reloadProduct} />;
    if (product.kind === 'unavailable')
      return <Button label="Try again" icon="refresh" onPress={reloadProduct} />;
    const isBuying = pendingRequest === 'buyPro';
    return (
      <Button
        label={isBuying ? 'Purchasing…' : `Buy Pro for ${product.localizedPrice}`}
        isBusy={isBuying}
        isDisabled={pendingRequest === 'restorePurchases'}
        onPress={() => sendRequest('buyPro')}
      />
    );
  }

  return (
    <AppScreen
      hasSunburst
      header={
        <ScreenHeader
          title={isCompact ? 'Whirligig Pro' : undefined}
          leading={<BackButton variant="close" />}
        />
      }
      footer={
        <>
          {error && <Banner text={error} />}
          <Column>
            {renderMainButton()}
            <TextButton
              label={pendingRequest === 'restorePurchases' ? 'Restoring…' : 'Restore purchases'}
              isDisabled={pendingRequest !== null}
              onPress={() => sendRequest('restorePurchases')}
            />
          </Column>
        </>
      }
    >
      <Column gap="md" justify="center" style={styles.content}>
        <Column align="center" gap="sm">
          {!isCompact && <Mascot pose="presenting" width={height * 0.21} />}
          <AppText
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            align="center"
            style={styles.title}
          >
            Your whole week, planned in a blink
          </AppText>
        </Column>
        <RowGroup>
          {BENEFITS.map(({ icon, color, title, subtitle }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon={icon} color={color} />}
            />
          ))}
        </RowGroup>
        <AppText color="textMuted" align="center">
          Whirligig Pro. No account needed.
        </AppText>
      </Column>
    </AppScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, title: { maxWidth: 330 } });
