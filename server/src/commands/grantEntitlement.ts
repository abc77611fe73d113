import { installIdSchema } from '@lodgepole/core/api/installId';
import { type Tier, tierSchema } from '@lodgepole/core/tiers/features';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { commandEnvironmentSchema, readEnvironment } from '../config';
import { connectDatabase } from '../database/connection';
import { migrateDatabase } from '../database/setup';
import { saveEntitlement } from '../entitlements/queries';
import { runCommand } from './runCommand';

const endTimeSchema = z.union([z.iso.date(), z.iso.datetime({ offset: true })]);

function parseInstallId(text: string): string {
  const result = installIdSchema.safeParse(text);
  if (!result.success) throw new InvalidArgumentError('Expected the UUID that Settings shows.');
  return result.data;
}

function parseEndTime(text: string): Date {
  if (!endTimeSchema.safeParse(text).success) {
    throw new InvalidArgumentError('Expected an ISO 8601 date or time, such as 2028-01-31.');
  }
  return new Date(text);
}

async function grantEntitlement(
  installId: string,
  tier: Tier,
  { until }: { until?: Date },
): Promise<void> {
  const { DATABASE_URL } = readEnvironment(commandEnvironmentSchema);
  await migrateDatabase(DATABASE_URL);
  const connection = connectDatabase(DATABASE_URL);
  await saveEntitlement(connection.database, installId, { tier, activeUntil: until ?? null });
  await connection.close();
  console.log(
    `The install has tier ${tier} ${until ? `until ${until.toISOString()}` : 'with no end'}.`,
  );
}

await runCommand(async () => {
  await new Command('entitlement:grant')
    .description('Sets the tier of an install. The tier free revokes a grant.')
    .argument('<install-id>', 'the ID that Settings shows', parseInstallId)
    .addArgument(new Argument('<tier>').choices(tierSchema.options))
    .option('--until <date>', 'when the tier ends; a date alone means 00:00 UTC', parseEndTime)
    .action(grantEntitlement)
    .parseAsync();
});
