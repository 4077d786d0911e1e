import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useCatalog } from '@/features/catalog';
import { createRecordIdentity } from '@/infrastructure/recordIdentity';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import {
  Button,
  DeleteButton,
  FormTextField,
  NotFoundScreen,
  PushedScreen,
  Section,
} from '@/shared/ui';
import { createUniqueNameSchema } from '@/shared/utils/names';

import { ConfigDetailsCard } from '../components/ConfigDetailsCard';
import { listStyleNames } from '../domain/configText';
import { BUILT_IN_PRESETS, type Preset } from '../domain/presets';
import { useSetupDraft } from '../hooks/useSetupDraft';
import { useDeletePreset, usePresets, useSavePreset } from '../queries/setupQueries';

export function PresetEditorScreen(): ReactElement {
  const { presetId } = useLocalSearchParams<{ presetId?: string }>();
  const presets = usePresets();
  const { config } = useSetupDraft();
  const [preset] = useState(() =>
    presetId === undefined
      ? { ...createRecordIdentity(), name: '', config }
      : presets.find(({ id }) => id === presetId),
  );
  return preset ? (
    <PresetForm preset={preset} isNew={presetId === undefined} />
  ) : (
    <NotFoundScreen subject="preset" />
  );
}

function PresetForm({ preset, isNew }: { preset: Preset; isNew: boolean }): ReactElement {
  const catalog = useCatalog();
  const presets = usePresets();
  const savePreset = useSavePreset();
  const deletePreset = useDeletePreset();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({ name: createUniqueNameSchema([...BUILT_IN_PRESETS, ...presets], preset.id) }),
    ),
    defaultValues: { name: preset.name },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const goBack = (): void => leaveScreen(router.back);

  function save(): void {
    void handleSubmit(({ name }) => savePreset({ ...preset, name }, goBack, save))();
  }

  return (
    <PushedScreen
      title={isNew ? 'New preset' : 'Edit preset'}
      headerAction={
        !isNew && (
          <DeleteButton
            subject="preset"
            message={`“${preset.name}” will be deleted. Your sessions stay in History.`}
            onConfirm={() => deletePreset(preset.id, goBack)}
          />
        )
      }
      footer={<Button label="Save" onPress={save} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Preset name"
        placeholder="Tuesday bag work"
        autoFocus={isNew}
        onSubmitEditing={save}
      />
      <Section title="Setup">
        <ConfigDetailsCard
          config={preset.config}
          styleNames={listStyleNames(preset.config, catalog)}
        />
      </Section>
    </PushedScreen>
  );
}
