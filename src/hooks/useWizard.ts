import { useState } from 'react';

export interface Wizard<Step extends string> {
  steps: readonly Step[];
  step: Step;
  hasPreviousStep: boolean;
  goToPreviousStep: () => void;
  goToNextStep: () => void;
  goToStep: (step: Step) => void;
}

/** Walks steps in order. Next and Back pass over skippedSteps, whose value the caller has. */
export function useWizard<Step extends string>(
  steps: readonly [Step, ...Step[]],
  skippedSteps: Partial<Record<NoInfer<Step>, boolean>>,
): Wizard<Step> {
  const isRequired = (candidate: Step): boolean => !skippedSteps[candidate];
  const [step, setStep] = useState<Step>(steps.find(isRequired) ?? steps[0]);
  const stepIndex = steps.indexOf(step);
  const previousStep = steps.slice(0, stepIndex).findLast(isRequired);
  const nextStep = steps.slice(stepIndex + 1).find(isRequired);

  return {
    steps,
    step,
    hasPreviousStep: previousStep !== undefined,
    goToPreviousStep: () => setStep(previousStep ?? step),
    goToNextStep: () => setStep(nextStep ?? step),
    goToStep: setStep,
  };
}
