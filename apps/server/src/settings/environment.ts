import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { z, type ZodType } from 'zod';

import { ConfigurationError } from './ConfigurationError';

export type Environment = Record<string, string | undefined>;

export const commaSeparatedSchema = z.string().transform((value) => value.split(',').map((item) => item.trim()));

/** Returns the process's variables over those of `.env` in the working directory. An empty value counts as unset. */
export function loadEnvironment(): Environment {
  const fileVariables = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  const variables: Environment = { ...fileVariables, ...process.env };
  return Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== ''));
}

/** Validates the variables that `schema` names, and reports all invalid ones in one ConfigurationError. */
export function parseEnvironment<Variables>(schema: ZodType<Variables>, environment: Environment): Variables {
  const result = schema.safeParse(environment);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return environment[name] === undefined ? `${name} is not set` : `${name} is invalid (${message})`;
  });
  throw new ConfigurationError(problems.join('; '));
}
