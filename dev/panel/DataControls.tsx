import { useQueryClient } from '@tanstack/react-query';
import { sql } from 'drizzle-orm';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useDatabase } from '@/infrastructure/database/databaseContext';
import { Chip, ChipGrid, closeSheet, Section } from '@/shared/ui';

import { interruptPreviewAudio } from '../preview/previewAudio';
import { loadSampleCustomRecords } from '../sampleData/sampleCustomRecords';
import { completeSampleLevels, loadSampleHistory } from '../sampleData/sampleHistory';

export function DataControls(): ReactElement {
  const database = useDatabase();
  const queryClient = useQueryClient();

  const actionsByLabel: Record<string, () => void> = {
    'Load a year of history': () => loadSampleHistory(database),
    'Load custom records': () => loadSampleCustomRecords(database),
    'Complete all levels': () => completeSampleLevels(database, 10),
    'Fail writes': () => database.run(sql`PRAGMA query_only = ON`),
    'Allow writes': () => database.run(sql`PRAGMA query_only = OFF`),
    ...(Platform.OS === 'web' && { 'Simulate a call': interruptPreviewAudio }),
  };

  return (
    <Section title="Data and faults">
      <ChipGrid>
        {Object.entries(actionsByLabel).map(([label, runAction]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => {
              runAction();
              void queryClient.invalidateQueries();
              closeSheet();
            }}
          />
        ))}
      </ChipGrid>
    </Section>
  );
}
