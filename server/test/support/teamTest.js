import { it } from 'vitest';
import { createTeam } from './testServer.js';

/** Returns an `it` whose tests take `desk` and its `manager`, `technician` and `colleague` from a new team. */
export function createTeamTest(server) {
  return it.extend({
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern
    team: async ({}, provide) => provide(await createTeam(server)),
    desk: ({ team }, provide) => provide(team.desk),
    manager: ({ team }, provide) => provide(team.manager),
    technician: ({ team }, provide) => provide(team.technician),
    colleague: ({ team }, provide) => provide(team.colleague),
  });
}
