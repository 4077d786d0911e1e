import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { buildHistoryCsv, readAllSessions, useLastSession } from '@/features/history';
import { useFileExport } from '@/shared/hooks/useFileExport';
import { LinkRow, RowCard, Section } from '@/shared/ui';

export function DataSection(): ReactElement {
  const hasSessions = useLastSession() !== null;
  const { exportFile, isExporting } = useFileExport((database, today) => ({
    name: `kru-corner-history-${today}.csv`,
    mimeType: 'text/csv',
    content: buildHistoryCsv(readAllSessions(database)),
  }));

  return (
    <Section title="Your data">
      <RowCard>
        <LinkRow
          title="Export history"
          subtitle={
            hasSessions ? 'A CSV file for spreadsheets' : 'Available after your first session'
          }
          isDisabled={!hasSessions}
          trailing={isExporting ? <ActivityIndicator aria-hidden /> : undefined}
          onPress={exportFile}
        />
        <LinkRow
          title="Backup"
          subtitle="Export or import everything"
          onPress={() => router.navigate('/backup')}
        />
      </RowCard>
    </Section>
  );
}
