// The `role:set` command, which grants or revokes the moderator role.
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseConfig, readEnvironment, storageConfigSchema } from '../config.ts';
import { migrateDatabase, openDatabase } from '../db/database.ts';
import { createLogger } from '../logger.ts';
import { setRole } from '../modules/users/account-status.ts';
import { handleSchema } from '../modules/users/schemas.ts';
import { roleEnum } from '../modules/users/tables.ts';
import { runEntryPoint, StartupError } from '../startup-error.ts';

const argumentsSchema = z.tuple([handleSchema, z.enum(roleEnum.enumValues)]);

await runEntryPoint(async () => {
  const parsedArguments = argumentsSchema.safeParse(parseArgs({ strict: false }).positionals).data;
  if (!parsedArguments) throw new StartupError(`Usage: role:set HANDLE ${roleEnum.enumValues.join('|')}`);
  const [handle, role] = parsedArguments;
  const config = parseConfig(storageConfigSchema.omit({ MEDIA_DIRECTORY: true }), readEnvironment());
  const logger = createLogger(config.LOG_LEVEL);
  await migrateDatabase(config.DATABASE_URL, logger);
  const database = openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const isFound = await setRole(database, handle, role).finally(() => database.$client.end());
  if (!isFound) throw new StartupError(`No collector has the handle ${handle}.`);
  console.log(`@${handle} is now a ${role}`);
});
