import { z } from 'zod';

export const idSchema = z.string().min(1).max(64);

/** An ISO instant, normalised to UTC with milliseconds so that text order is time order. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((instant) => new Date(instant).toISOString());
