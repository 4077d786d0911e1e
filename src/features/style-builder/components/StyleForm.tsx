import { zodResolver } from '@hookform/resolvers/zod';
import { router, usePreventRemove } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  deleteCustomStyle,
  getEntryKey,
  saveCustomStyle,
  useCatalog,
  useCatalogMutation,
  type CustomStyle,
} from '@/features/catalog';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import {
  Button,
  DeleteButton,
  EmptyState,
  FormTextField,
  Notice,
  PushedScreen,
  Section,
  showToast,
} from '@/shared/ui';

import { createStyleFormSchema } from '../domain/styleDraft';
import { EntryPicker } from './EntryPicker';
import { StyleEntryCard } from './StyleEntryCard';

type StyleFormProps = { fightingStyle: CustomStyle; isNew: boolean };

export function StyleForm({ fightingStyle, isNew }: StyleFormProps): ReactElement {
  const catalog = useCatalog();
  const saveStyle = useCatalogMutation(saveCustomStyle);
  const deleteStyle = useCatalogMutation(deleteCustomStyle);
  const [isPicking, setIsPicking] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createStyleFormSchema(catalog, fightingStyle.id)),
    defaultValues: fightingStyle,
  });
  const {
    field: { value: entries, onChange: setEntries },
    fieldState: { error: entriesError },
  } = useController({ control, name: 'entries' });

  // Back closes the picker first.
  usePreventRemove(isPicking, () => setIsPicking(false));
  const leaveScreen = useDiscardGuard(formState.isDirty && !isPicking);

  function storeStyle(editedStyle: CustomStyle): void {
    saveStyle(
      { ...editedStyle, updatedAt: new Date().toISOString() },
      () => {
        showToast(`“${editedStyle.name}” is ready to choose in your setup.`);
        leaveScreen(router.back);
      },
      save,
    );
  }

  function save(): void {
    void handleSubmit(storeStyle)();
  }

  if (isPicking) {
    return (
      <EntryPicker
        entries={entries}
        initialGroupId={entries.at(-1)?.groupId ?? null}
        onChange={setEntries}
        onDone={() => setIsPicking(false)}
      />
    );
  }

  return (
    <PushedScreen
      title={isNew ? 'New style' : 'Edit style'}
      headerAction={
        !isNew && (
          <DeleteButton
            subject="style"
            message={`“${fightingStyle.name}” will be deleted. Your sessions stay in History.`}
            onConfirm={() => deleteStyle(fightingStyle.id, () => leaveScreen(router.back))}
          />
        )
      }
      footer={
        <>
          {entriesError?.message !== undefined && <Notice isError message={entriesError.message} />}
          <Button label="Save" onPress={save} />
        </>
      }
    >
      <FormTextField control={control} name="name" label="Style name" placeholder="Fight camp" />
      <Button
        label="Add techniques"
        variant="tinted"
        icon={Plus}
        onPress={() => setIsPicking(true)}
      />
      {entries.length === 0 ? (
        <EmptyState
          illustration="guard"
          title="Nothing picked yet"
          message="Add techniques and combinations, then set how often each is called."
        />
      ) : (
        <Section title={`${entries.length} picked`} hint="1 is rare, 5 is often">
          {entries.map((entry) => (
            <StyleEntryCard
              key={getEntryKey(entry)}
              entry={entry}
              onWeightChange={(weight) =>
                setEntries(entries.map((other) => (other === entry ? { ...entry, weight } : other)))
              }
              onRemove={() => setEntries(entries.filter((other) => other !== entry))}
            />
          ))}
        </Section>
      )}
    </PushedScreen>
  );
}
