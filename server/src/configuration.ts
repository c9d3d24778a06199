import { z } from 'zod';

export const EDITIONS = ['hosted', 'on-premise'] as const;
export type Edition = (typeof EDITIONS)[number];

/** Parses a comma-separated variable into lowercase items. */
export const listVariableSchema = z
  .string()
  .toLowerCase()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

/**
 * Returns the variables that `schema` describes, or throws an error that names each invalid one.
 * An empty variable counts as unset.
 */
export function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv,
): Variables {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: ({ input }) => (input === undefined ? 'A value is required' : undefined),
  });
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
