import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  getStepName,
  MAX_STEP_COUNT,
  MIN_STEP_COUNT,
  useCatalog,
  type Step,
} from '@/features/catalog';
import { AppText, Chip, ChipScroller, FigurePlayer, Section } from '@/shared/ui';
import { MIN_TOUCH_SIZE } from '@/theme';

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
          style={styles.hint}
        >{`Tap ${MIN_STEP_COUNT} to ${MAX_STEP_COUNT} techniques in the order you throw them.`}</AppText>
      ) : (
        // One line, so that adding a step does not move the techniques under the user's finger.
        <ChipScroller>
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
        </ChipScroller>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ hint: { minHeight: MIN_TOUCH_SIZE } });
