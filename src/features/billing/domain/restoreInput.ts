import { z } from 'zod';

export const RESTORE_CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter the e-mail address you bought Pro with.'));
