import { z } from 'zod';

import { hasDuplicates } from '@/shared/utils/collections';
import { getNameKey, nameSchema } from '@/shared/utils/names';
import { idSchema, instantSchema } from '@/shared/utils/recordSchemas';

import { getEntryKey } from './catalogLookup';

export const WEIGHTS = [1, 2, 3, 4, 5] as const;
export const DEFAULT_WEIGHT = 3;
export const MIN_STEP_COUNT = 2;
export const MAX_STEP_COUNT = 6;

export const entryRefSchema = z.object({
  refType: z.enum(['technique', 'combination']),
  refId: idSchema,
});

/** Reports every technique whose name another technique of the group shares. */
function reportDuplicateNames(
  techniqueNames: Record<string, string>,
  context: z.RefinementCtx,
): void {
  const nameKeys = Object.values(techniqueNames).map(getNameKey);
  for (const [techniqueId, name] of Object.entries(techniqueNames)) {
    const nameKey = getNameKey(name);
    if (nameKey !== '' && nameKeys.indexOf(nameKey) !== nameKeys.lastIndexOf(nameKey)) {
      context.addIssue({
        code: 'custom',
        path: [techniqueId],
        message: 'Another technique in this group has that name.',
      });
    }
  }
}

export const customGroupSchema = z.object({
  id: idSchema,
  name: nameSchema,
  sourceGroupId: idSchema.nullable(),
  techniqueNames: z.record(idSchema, nameSchema).superRefine(reportDuplicateNames),
  createdAt: instantSchema,
});
export type CustomGroup = z.infer<typeof customGroupSchema>;

export const customCombinationSchema = z.object({
  id: idSchema,
  name: nameSchema,
  steps: z
    .array(z.object({ techniqueId: idSchema, sideOverride: z.enum(['lead', 'rear']).optional() }))
    .min(MIN_STEP_COUNT, `Add at least ${MIN_STEP_COUNT} steps before you save.`)
    .max(MAX_STEP_COUNT, `A combination has at most ${MAX_STEP_COUNT} steps.`),
  createdAt: instantSchema,
});
export type CustomCombination = z.infer<typeof customCombinationSchema>;

/** `entries` may be empty here, because a stored style becomes empty when its group is deleted. */
export const customStyleSchema = z.object({
  id: idSchema,
  name: nameSchema,
  entries: z
    .array(
      entryRefSchema.extend({
        weight: z.int().min(1).max(WEIGHTS.length),
        groupId: idSchema.nullable(),
      }),
    )
    .refine(
      (entries) => !hasDuplicates(entries.map(getEntryKey)),
      'A style lists each technique or combination once.',
    ),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type CustomStyle = z.infer<typeof customStyleSchema>;
