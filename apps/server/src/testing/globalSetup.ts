import { createTemporaryDatabase } from '@crochet/dev-server/databases';
import type { TestProject } from 'vitest/node';

import { openDatabase } from '../database/openDatabase';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database for this run. Its name is random, so concurrent runs can share a cluster. */
export async function setup(project: TestProject) {
  const template = await createTemporaryDatabase();
  try {
    const database = await openDatabase({ databaseUrl: template.url, databasePoolSize: 2 }, console);
    await database.close();
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
