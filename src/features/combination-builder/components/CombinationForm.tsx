import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  customCombinationSchema,
  deleteCustomCombination,
  describeStyleImpact,
  getStepNames,
  matchCombinationEntries,
  MAX_STEP_COUNT,
  saveCustomCombination,
  useCatalog,
  useCatalogMutation,
  type CustomCombination,
} from '@/features/catalog';
import { useVoicePreview } from '@/features/preferences';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import {
  AppText,
  Button,
  DeleteButton,
  FormTextField,
  IconButton,
  Notice,
  PushedScreen,
  showToast,
  useAnnouncement,
} from '@/shared/ui';
import { createUniqueNameSchema } from '@/shared/utils/names';
import { buildPhrase } from '@/shared/utils/phrase';

import { StepSequence } from './StepSequence';
import { TechniquePalette } from './TechniquePalette';

type CombinationFormProps = { combination: CustomCombination; isNew: boolean };

export function CombinationForm({ combination, isNew }: CombinationFormProps): ReactElement {
  const catalog = useCatalog();
  const saveCombination = useCatalogMutation(saveCustomCombination);
  const deleteCombination = useCatalogMutation(deleteCustomCombination);
  const previewPhrase = useVoicePreview();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      customCombinationSchema.extend({
        name: createUniqueNameSchema(catalog.combinations.values(), combination.id),
      }),
    ),
    defaultValues: combination,
  });
  const {
    field: { value: steps, onChange: setSteps },
    fieldState: { error: stepsError },
  } = useController({ control, name: 'steps' });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const phrase = buildPhrase(getStepNames(catalog, steps));
  useAnnouncement(phrase || undefined);

  function addStep(techniqueId: string): void {
    if (steps.length < MAX_STEP_COUNT) setSteps([...steps, { techniqueId }]);
    else showToast(`A combination has at most ${MAX_STEP_COUNT} steps. Remove one first.`);
  }

  function storeCombination(edited: CustomCombination): void {
    const openSaved = (): void =>
      router.replace({ pathname: '/combinations/[id]', params: { id: edited.id } });
    saveCombination(edited, () => leaveScreen(isNew ? openSaved : router.back), save);
  }

  function save(): void {
    void handleSubmit(storeCombination)();
  }

  return (
    <PushedScreen
      title={isNew ? 'New combination' : 'Edit combination'}
      headerAction={
        <>
          {steps.length > 0 && (
            <IconButton icon={Volume2} label="Hear it" onPress={() => previewPhrase(phrase)} />
          )}
          {!isNew && (
            <DeleteButton
              subject="combination"
              message={describeStyleImpact(catalog, matchCombinationEntries(combination.id))}
              onConfirm={() =>
                deleteCombination(combination.id, () =>
                  leaveScreen(() => router.dismissTo('/library')),
                )
              }
            />
          )}
        </>
      }
      footer={
        <>
          {stepsError?.message !== undefined && <Notice isError message={stepsError.message} />}
          {steps.length > 0 && (
            <AppText variant="label" isCentered numberOfLines={2}>
              {phrase}
            </AppText>
          )}
          <Button label="Save" onPress={save} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Combination name"
        placeholder="My finisher"
      />
      <StepSequence
        steps={steps}
        onRemove={(removedIndex) =>
          setSteps(steps.filter((_, stepIndex) => stepIndex !== removedIndex))
        }
      />
      <TechniquePalette onPick={addStep} />
    </PushedScreen>
  );
}
