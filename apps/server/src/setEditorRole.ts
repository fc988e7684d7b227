// `npm run editor -- grant|revoke EMAIL`
import { emailSchema } from '@crochet/contracts';
import { z } from 'zod';

import { openDatabase } from './database/openDatabase';
import { grantEditorRole, revokeEditorRole } from './modules/admin/editorRole';
import { runCommand } from './process/runCommand';
import { ConfigurationError } from './settings/ConfigurationError';
import { parseEnvironment } from './settings/environment';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), emailSchema]);

await runCommand(async (environment) => {
  const { data } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!data) {
    throw new ConfigurationError('Usage: npm run editor -- grant|revoke EMAIL');
  }
  const [action, email] = data;
  const { DATABASE_URL } = parseEnvironment(z.object({ DATABASE_URL: z.url() }), environment);
  const database = await openDatabase({ databaseUrl: DATABASE_URL, databasePoolSize: 2 }, console);
  if (action === 'grant') {
    await grantEditorRole(database.system, email);
  } else if (!(await revokeEditorRole(database.system, email))) {
    throw new ConfigurationError(`No account has the e-mail address ${email}`);
  }
  await database.close();
  console.log(
    action === 'grant' ? `${email} is an editor, and can sign in at /admin` : `${email} is no longer an editor`,
  );
});
