import {
  readCatalog,
  resolveCalloutGroup,
  saveCustomCombination,
  saveCustomGroup,
  saveCustomStyle,
  STANDARD_GROUP_ID,
} from '@/features/catalog';
import { DEFAULT_SESSION_CONFIG, savePreset } from '@/features/session-setup';
import type { AppDatabase } from '@/infrastructure/database/appDatabase';

// Most names have 40 characters, the limit, to test the layouts.
const LONG_TECHNIQUE_NAMES = {
  jab: 'Stiff range-finding jab from the outside',
  cross: 'Straight down the middle with hip behind',
  lead_hook: 'Short lead hook around the opponents arm',
  lead_body_hook: 'Dig the lead hand under the floating rib',
  rear_low_kick: 'Chop the rear shin down across the thigh',
  lead_teep: 'Push them away with a stabbing lead teep',
};

/** One group, one six-step combination, a style, an empty style and a preset. */
export function loadSampleCustomRecords(database: AppDatabase): void {
  const createdAt = new Date().toISOString();
  const dates = { createdAt, updatedAt: createdAt };
  const standardNames = resolveCalloutGroup(readCatalog(database), null, false).techniqueNames;
  const steps = Object.keys(LONG_TECHNIQUE_NAMES).map((techniqueId) => ({ techniqueId }));

  database.transaction((transaction) => {
    saveCustomGroup(transaction, {
      id: 'sample-group',
      name: 'Saturday morning fighters class commands',
      sourceGroupId: STANDARD_GROUP_ID,
      techniqueNames: { ...standardNames, ...LONG_TECHNIQUE_NAMES },
      createdAt,
    });
    saveCustomCombination(transaction, {
      id: 'sample-combination',
      name: 'Six-strike finisher for the final rounds',
      steps,
      createdAt,
    });
    saveCustomStyle(transaction, {
      id: 'sample-style',
      name: 'Championship rounds on the big heavy bag',
      entries: [
        { refType: 'combination', refId: 'sample-combination', weight: 5, groupId: 'sample-group' },
      ],
      ...dates,
    });
    saveCustomStyle(transaction, {
      id: 'sample-style-empty',
      name: 'Old gym',
      entries: [],
      ...dates,
    });
    savePreset(transaction, {
      id: 'sample-preset',
      name: 'Tuesday evening bag work before sparring',
      config: {
        ...DEFAULT_SESSION_CONFIG,
        mode: 'pads',
        styleIds: ['sample-style'],
        betweenCallouts: true,
      },
      createdAt,
    });
  });
}
