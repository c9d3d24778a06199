import { z } from 'zod';

/** Parses a comma-separated environment variable into lowercase items. */
export const listVariableSchema = z
  .string()
  .toLowerCase()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));
