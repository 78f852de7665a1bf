import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { AvailabilityStep } from './AvailabilityStep';
import { CapacityBar } from './CapacityBar';
import { GoalsStep } from './GoalsStep';
import { RulesStep } from './RulesStep';
import { AppScreen } from '../../../components/AppScreen';
import { BackButton } from '../../../components/BackButton';
import { useFormExit } from '../../../components/useFormExit';
import { getInitialParameters, type PlanParameters } from '../../../domain/planning/drafts';
import type { StackScreenProps } from '../../../navigation/routes';
import { useActions, useDocument } from '../../../store/StoreProvider';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/controls/Button';
import { IconButton } from '../../../ui/controls/IconButton';
import { PageDots } from '../../../ui/feedback/PageDots';
import { useBackHandler } from '../../../ui/hooks/useBackHandler';
import { ScreenHeader } from '../../../ui/screen/ScreenHeader';

const STEPS = ['goals', 'availability', 'rules'] as const;

export function PlanStepsScreen({ navigation, route }: StackScreenProps<'PlanSteps'>): ReactNode {
  const actions = useActions();
  const document = useDocument();
  const isFocused = useIsFocused();
  const [initialParameters] = useState(() => getInitialParameters(document, route.params?.weekStart));
  const [parameters, setParameters] = useState(initialParameters);
  const [weekStart, setWeekStart] = useState(route.params?.weekStart);
  const [stepIndex, setStepIndex] = useState(0);
  const { submitOnce, discardPrompt } = useFormExit(parameters !== initialParameters);
  const step = STEPS[stepIndex];
  const { goals, availability, rules } = parameters;

  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useBackHandler(isFocused && stepIndex > 0 ? showPreviousStep : undefined);

  function updateParameters(changes: Partial<PlanParameters>): void {
    setParameters({ ...parameters, ...changes });
  }

  function generatePlan(): void {
    const plannedWeekStart = actions.generatePlan(parameters, weekStart);
    navigation.popTo('Tabs', { screen: 'AutoWeek', params: { weekStart: plannedWeekStart } });
  }

  return (
    <AppScreen
      layout={step === 'goals' ? 'fixed' : 'scroll'}
      header={
        <ScreenHeader
          leading={
            stepIndex === 0 ? (
              <BackButton variant="close" />
            ) : (
              <IconButton label="Back" icon="arrow-left" onPress={showPreviousStep} />
            )
          }
        >
          <AppText
            variant="smallLabel"
            color="textMuted"
            aria-hidden
            maxFontSizeMultiplier={1.4}
          >{`Step ${stepIndex + 1} of ${STEPS.length}`}</AppText>
          <PageDots count={STEPS.length} activeIndex={stepIndex} />
        </ScreenHeader>
      }
      footer={
        <>
          <CapacityBar parameters={parameters} />
          {step === 'rules' ? (
            <Button label="Generate" icon="creation" onPress={() => submitOnce(generatePlan)} />
          ) : (
            <Button
              label="Next"
              isDisabled={(step === 'goals' ? goals : availability).length === 0}
              onPress={() => setStepIndex(stepIndex + 1)}
            />
          )}
        </>
      }
    >
      {step === 'goals' && (
        <GoalsStep goals={goals} onChange={(newGoals) => updateParameters({ goals: newGoals })} />
      )}
      {step === 'availability' && (
        <AvailabilityStep
          windows={availability}
          onChange={(windows) => updateParameters({ availability: windows })}
        />
      )}
      {step === 'rules' && (
        <RulesStep
          rules={rules}
          weekStart={weekStart}
          onChange={(newRules) => updateParameters({ rules: newRules })}
          onChangeWeek={setWeekStart}
        />
      )}
      {discardPrompt}
    </AppScreen>
  );
}
