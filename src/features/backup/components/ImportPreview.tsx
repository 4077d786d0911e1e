import { useState, type ReactElement } from 'react';

import { useDatabase } from '@/infrastructure/database/databaseContext';
import { useDatabaseMutation } from '@/shared/hooks/useDatabaseMutation';
import {
  AppText,
  Button,
  Notice,
  PushedScreen,
  Row,
  RowCard,
  Section,
  showToast,
} from '@/shared/ui';
import { formatDate } from '@/shared/utils/dateFormat';
import { formatCount, formatInteger } from '@/shared/utils/format';

import { RECORD_KINDS, RECORD_NOUNS, type Backup } from '../domain/backupFormat';
import { importBackup, planImport } from '../services/importBackup';

/** The empty key is a prefix of every query key. */
const ALL_QUERIES: never[] = [];

export function ImportPreview({
  backup,
  onClose,
}: {
  backup: Backup;
  onClose: () => void;
}): ReactElement {
  const database = useDatabase();
  const [plan] = useState(() => planImport(database, backup));
  const runImport = useDatabaseMutation(importBackup, [ALL_QUERIES]);

  function handleImported(): void {
    showToast('Your backup is imported.');
    onClose();
  }

  return (
    <PushedScreen
      title="Import backup"
      footer={
        <>
          <Button label="Import" onPress={() => runImport(backup, handleImported)} />
          <Button label="Cancel" variant="text" onPress={onClose} />
        </>
      }
    >
      <Notice
        message={`Everything you have saved on this phone is kept. ${plan.appliesPreferences ? "The backup's settings will be applied." : 'Your settings stay as they are.'}`}
      />
      <Section title="In this file" hint={`Exported ${formatDate(backup.exportedAt, 'full')}`}>
        <RowCard>
          {RECORD_KINDS.map((kind) => (
            <Row
              key={kind}
              title={formatCount(backup[kind].length, RECORD_NOUNS[kind])}
              trailing={
                backup[kind].length > 0 && (
                  <AppText
                    variant="label"
                    color={plan[kind].length > 0 ? 'primaryText' : 'textSecondary'}
                  >
                    {plan[kind].length > 0
                      ? `${formatInteger(plan[kind].length)} new`
                      : 'Already here'}
                  </AppText>
                )
              }
            />
          ))}
        </RowCard>
      </Section>
    </PushedScreen>
  );
}
