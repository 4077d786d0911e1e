import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import {
  getStepName,
  MAX_STEP_COUNT,
  MIN_STEP_COUNT,
  useCatalog,
  type Step,
} from '@/features/catalog';
import { AppText, Chip, ChipGrid, FigurePlayer, Section } from '@/shared/ui';

type StepSequenceProps = { steps: readonly Step[]; onRemove: (stepIndex: number) => void };

/** The figure and the steps chosen so far. A tap on a step removes it. */
export function StepSequence({ steps, onRemove }: StepSequenceProps): ReactElement {
  const catalog = useCatalog();
  const [activeStepIndex, setActiveStepIndex] = useState(0);
  return (
    <Section title="Steps" hint={`${steps.length} of ${MAX_STEP_COUNT}`}>
      <FigurePlayer
        techniqueIds={steps.map(({ techniqueId }) => techniqueId)}
        size={130}
        onStepChange={setActiveStepIndex}
      />
      {steps.length === 0 ? (
        <AppText
          variant="detail"
          color="textSecondary"
        >{`Tap ${MIN_STEP_COUNT} to ${MAX_STEP_COUNT} techniques in the order you throw them.`}</AppText>
      ) : (
        <ChipGrid>
          {steps.map((step, stepIndex) => (
            <Chip
              key={stepIndex}
              label={getStepName(catalog, step)}
              accessibilityLabel={`Remove step ${stepIndex + 1}, ${getStepName(catalog, step)}`}
              icon={X}
              isChecked={stepIndex === activeStepIndex}
              onPress={() => onRemove(stepIndex)}
            />
          ))}
        </ChipGrid>
      )}
    </Section>
  );
}
