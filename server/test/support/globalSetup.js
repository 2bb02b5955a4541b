import { applyMigrations } from '../../src/database/migrations.js';
import { createDatabase } from './database.js';

/** Migrates one template database, which each test file copies. */
export async function setup(project) {
  const template = await createDatabase();
  await applyMigrations(template.url);
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
