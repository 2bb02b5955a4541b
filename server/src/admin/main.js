import { Command, Option } from 'commander';
import { MEMBER_ROLES } from '@waydesk/domain';
import { readDatabaseConfig } from '../config.js';
import { createPool, isConnectionError } from '../database/pool.js';
import { runUpdateDesk, UPDATE_DESK_OPTIONS } from '../desk-settings/command.js';
import { createLogger } from '../logger.js';
import {
  runAddMember,
  runCreateDesk,
  runInvalidateCaches,
  runListDesks,
  runListMembers,
  runRemoveMember,
  runSignOut,
} from './commands.js';
import { runImportCustomers } from './importCustomers.js';
import { parseCurrency, parseDeskName, parseDisplayName, parseIdentifier } from './options.js';

const UNDEFINED_TABLE = '42P01';

const program = new Command('npm run admin --')
  .description('Manage the desks and members of a Waydesk server.')
  .option('--json', 'print the resulting record as JSON')
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError('(add --help for usage)');

program
  .command('create-desk')
  .description('create a desk, and invite its owner as a manager')
  .requiredOption('--name <name>', "the desk's name, as shown in the app and on reports", parseDeskName)
  .requiredOption('--owner-email <email>', "the owner's sign-in address")
  .requiredOption('--owner-name <name>', "the owner's display name", parseDisplayName)
  .option('--currency <code>', 'ISO 4217 currency', parseCurrency, 'USD')
  .option('--identifier <identifier>', 'what members type to connect (default: from the name)', parseIdentifier)
  .action(createAction(runCreateDesk));

const updateDesk = program
  .command('update-desk')
  .description("change a desk's settings; an empty value clears one")
  .requiredOption('--desk <identifier>', "the desk's identifier", parseIdentifier)
  .action(createAction(runUpdateDesk));
for (const [flags, description] of UPDATE_DESK_OPTIONS) updateDesk.option(flags, description);

program
  .command('add-member')
  .description("invite a member, or change a current member's name and role")
  .requiredOption('--desk <identifier>', "the desk's identifier", parseIdentifier)
  .requiredOption('--email <email>', "the member's sign-in address")
  .requiredOption('--name <name>', "the member's display name", parseDisplayName)
  .addOption(new Option('--role <role>', "the member's role").choices(MEMBER_ROLES).makeOptionMandatory())
  .action(createAction(runAddMember));

program
  .command('remove-member')
  .description("end a member's access at once; their name stays on their past work")
  .requiredOption('--desk <identifier>', "the desk's identifier", parseIdentifier)
  .requiredOption('--email <email>', "the member's sign-in address")
  .action(createAction(runRemoveMember));

program
  .command('sign-out')
  .description("end a person's sessions on every phone and in the dashboard")
  .requiredOption('--email <email>', "the person's sign-in address")
  .action(createAction(runSignOut));

program.command('list-desks').description('list every desk').action(createAction(runListDesks));

program
  .command('list-members')
  .description("list a desk's current and removed members")
  .requiredOption('--desk <identifier>', "the desk's identifier", parseIdentifier)
  .action(createAction(runListMembers));

program
  .command('import-customers')
  .description('add the customers, contacts and sites of a CSV or XLSX file that the desk does not have yet')
  .requiredOption('--desk <identifier>', "the desk's identifier", parseIdentifier)
  .requiredOption('--file <path>', 'the CSV or XLSX file')
  .option('--dry-run', "report each row's result, and save nothing")
  .action(createAction(runImportCustomers));

program
  .command('invalidate-caches')
  .description('end every session and make every phone download its desk again; run this after restoring a backup')
  .action(createAction(runInvalidateCaches));

await program.parseAsync();

function createAction(runCommand) {
  return async (options) => {
    const pool = createPool(readDatabaseConfig().DATABASE_URL, createLogger('silent'));
    try {
      const { record, text } = await runCommand({ pool, clock: { now: Date.now } }, options);
      process.stdout.write(`${program.opts().json ? JSON.stringify(record, null, 2) : text}\n`);
    } catch (error) {
      process.stderr.write(`error: ${describeError(error)}\n`);
      process.exitCode = 1;
    } finally {
      await pool.end();
    }
  };
}

function describeError(error) {
  if (error.code === UNDEFINED_TABLE) return 'the database has no Waydesk tables; run "npm run migrate" first';
  if (isConnectionError(error))
    return `cannot connect to the database in DATABASE_URL (${error.message || error.code})`;
  return error.message;
}
