import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { AppScreen } from '../../components/AppScreen';
import { useActions } from '../../store/StoreProvider';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/controls/Button';
import { TextButton } from '../../ui/controls/TextButton';
import { PageDots } from '../../ui/feedback/PageDots';
import { useBackHandler } from '../../ui/hooks/useBackHandler';
import { Mascot } from '../../ui/mascot/Mascot';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';
import { Column } from '../../ui/Stack';
import { SCREEN_GUTTER, SPACING } from '../../ui/theme/layout';

const CARDS = [
  {
    pose: 'waving',
    title: 'Add what’s on your plate',
    description: 'Chores, hobbies, study. Jot them down once and let the wheel do the deciding.',
  },
  {
    pose: 'presenting',
    title: 'Give the lever a good pull',
    description: 'The wheel picks one thing for right now. No lists to stare at, nothing to weigh up.',
  },
  {
    pose: 'marching',
    title: 'Do it, one block at a time',
    description: 'A timer keeps you company. Finish one a day and watch your streak grow.',
  },
] as const;

const MAX_MASCOT_WIDTH = 380;

export function OnboardingScreen(): ReactNode {
  const actions = useActions();
  const { width, height } = useWindowDimensions();
  const pagerRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === CARDS.length - 1;

  function finishOnboarding(): void {
    actions.updateSettings({ onboarded: true });
  }

  function scrollToCard(index: number): void {
    pagerRef.current?.scrollTo({ x: index * width });
  }

  useBackHandler(cardIndex > 0 ? () => scrollToCard(cardIndex - 1) : undefined);

  return (
    <AppScreen
      layout="fixed"
      hasSunburst
      header={
        <ScreenHeader>
          <TextButton label="Skip" color="text" onPress={finishOnboarding} />
        </ScreenHeader>
      }
      footer={
        <Column gap="xl">
          <PageDots count={CARDS.length} activeIndex={cardIndex} />
          <Button
            label={isLastCard ? 'Let’s go' : 'Next'}
            onPress={isLastCard ? finishOnboarding : () => scrollToCard(cardIndex + 1)}
          />
        </Column>
      }
    >
      <ScrollView
        ref={pagerRef}
        testID="onboarding-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        contentContainerStyle={styles.pager}
        onScroll={(event) => setCardIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {CARDS.map(({ pose, title, description }, index) => (
          <ScrollView
            key={pose}
            aria-hidden={index !== cardIndex}
            style={{ width }}
            contentContainerStyle={styles.card}
          >
            <Mascot
              pose={pose}
              width={Math.min(height * 0.36, MAX_MASCOT_WIDTH)}
              isAnimated={index === cardIndex}
            />
            <AppText role="heading" variant="title" align="center" style={styles.title}>
              {title}
            </AppText>
            <AppText color="textMuted" align="center" style={styles.description}>
              {description}
            </AppText>
          </ScrollView>
        ))}
      </ScrollView>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  pager: { height: '100%' },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.md,
  },
  title: { maxWidth: 280, paddingTop: SPACING.md },
  description: { maxWidth: 330 },
});
