import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStepName, getStepsCode, useCatalog, useOpenEntry } from '@/features/catalog';
import { AppText, Chip, ChipGrid, FigurePlayer, IconButton, NotFoundScreen } from '@/shared/ui';
import { spacing } from '@/theme';

import { EntryScreenLayout } from '../components/EntryScreenLayout';
import { InstructionSections } from '../components/InstructionSections';

export function CombinationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const catalog = useCatalog();
  const openEntry = useOpenEntry();
  const [activeStepIndex, setActiveStepIndex] = useState(0);
  const combination = catalog.combinations.get(id);
  if (!combination) return <NotFoundScreen subject="combination" />;

  const { steps, builtIn } = combination;
  return (
    <EntryScreenLayout
      entry={combination}
      refType="combination"
      extraHeaderAction={
        !builtIn && (
          <IconButton
            icon={Pencil}
            label="Edit combination"
            onPress={() =>
              router.navigate({ pathname: '/combinations/edit', params: { combinationId: id } })
            }
          />
        )
      }
    >
      <View style={styles.player}>
        <FigurePlayer
          techniqueIds={steps.map(({ techniqueId }) => techniqueId)}
          onStepChange={setActiveStepIndex}
        />
        <ChipGrid>
          {steps.map((step, stepIndex) => (
            <Chip
              key={stepIndex}
              label={getStepName(catalog, step)}
              isChecked={stepIndex === activeStepIndex}
              onPress={() => openEntry({ refType: 'technique', refId: step.techniqueId })}
            />
          ))}
        </ChipGrid>
      </View>
      <View style={styles.purpose}>
        <AppText
          variant="overline"
          color="primaryText"
        >{`${builtIn ? 'Combination' : 'Your combination'} · ${getStepsCode(catalog, steps)}`}</AppText>
        <AppText>
          {builtIn
            ? combination.purpose
            : 'Drill it here, or add it to a style in the Style Builder. Tap a step to study it.'}
        </AppText>
      </View>
      {builtIn && <InstructionSections instructions={combination} howToTitle="How to throw it" />}
    </EntryScreenLayout>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.md },
  purpose: { gap: spacing.xs },
});
