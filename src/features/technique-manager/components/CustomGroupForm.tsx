import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import {
  customGroupSchema,
  deleteCustomGroup,
  describeStyleImpact,
  matchGroupEntries,
  saveCustomGroup,
  useCatalog,
  useCatalogMutation,
  type TechniqueGroup,
} from '@/features/catalog';
import { useVoicePreview } from '@/features/preferences';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import {
  Button,
  DeleteButton,
  FormTextField,
  IconTile,
  LinkRow,
  PushedScreen,
  RowCard,
  showToast,
} from '@/shared/ui';
import { createUniqueNameSchema } from '@/shared/utils/names';

import { useDuplicateGroup } from '../hooks/useDuplicateGroup';
import { BuildStyleRow, openStyleBuilder } from './BuildStyleRow';
import { HearNameButton } from './HearNameButton';
import { TechniqueSections } from './TechniqueSections';

export function CustomGroupForm({ group }: { group: TechniqueGroup }): ReactElement {
  const catalog = useCatalog();
  const saveGroup = useCatalogMutation(saveCustomGroup);
  const deleteGroup = useCatalogMutation(deleteCustomGroup);
  const duplicateGroup = useDuplicateGroup(catalog.groups.get(group.id) ?? group);
  const previewPhrase = useVoicePreview();
  const { control, handleSubmit, formState, getValues, reset, subscribe, trigger } = useForm({
    resolver: zodResolver(
      customGroupSchema.extend({ name: createUniqueNameSchema(catalog.groups.values(), group.id) }),
    ),
    defaultValues: group,
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  // A shared name marks two fields, and the form revalidates only the field that changed.
  const hasNameErrors = formState.errors.techniqueNames !== undefined;
  useEffect(() => {
    if (!hasNameErrors) return;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => {
        if (type === 'change') void trigger('techniqueNames');
      },
    });
  }, [hasNameErrors, subscribe, trigger]);

  function saveAndThen(onSaved: () => void): void {
    void handleSubmit(
      (editedGroup) =>
        saveGroup(
          editedGroup,
          () => {
            reset(editedGroup);
            onSaved();
          },
          () => saveAndThen(onSaved),
        ),
      () => showToast('Fix the names marked in red, then save.'),
    )();
  }

  return (
    <PushedScreen
      title="Edit group"
      headerAction={
        <DeleteButton
          subject="group"
          message={describeStyleImpact(catalog, matchGroupEntries(group.id))}
          onConfirm={() => deleteGroup(group.id, () => leaveScreen(router.back))}
        />
      }
      footer={<Button label="Save" onPress={() => saveAndThen(() => leaveScreen(router.back))} />}
    >
      <FormTextField control={control} name="name" label="Group name" />
      <RowCard>
        <BuildStyleRow onPress={() => saveAndThen(() => openStyleBuilder(group.id))} />
        <LinkRow
          title="Duplicate"
          subtitle={formState.isDirty ? 'Save your changes first' : undefined}
          leading={<IconTile icon={Copy} />}
          isDisabled={formState.isDirty}
          onPress={duplicateGroup}
        />
      </RowCard>
      <TechniqueSections
        renderTechniques={(techniques) =>
          techniques.map(({ id, name }) => (
            <FormTextField
              key={id}
              control={control}
              name={`techniqueNames.${id}`}
              label={name}
              autoCorrect={false}
              accessory={
                <HearNameButton
                  techniqueName={name}
                  onPress={() => previewPhrase(getValues(`techniqueNames.${id}`).trim() || name)}
                />
              }
            />
          ))
        }
      />
    </PushedScreen>
  );
}
