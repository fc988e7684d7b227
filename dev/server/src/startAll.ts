// `npm run dev`: runs the dev server, Metro for the phone's dev build and the browser preview until one of them exits.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { runCommand } from '@crochet/server/process/runCommand';
import { ConfigurationError } from '@crochet/server/settings/ConfigurationError';
import { parseEnvironment } from '@crochet/server/settings/environment';
import { concurrently } from 'concurrently';
import { z } from 'zod';

const portSchema = z.coerce.number().int().min(1).max(65_535);
const portsSchema = z.object({
  PORT: portSchema.default(3000),
  METRO_PORT: portSchema.default(8081),
  PREVIEW_PORT: portSchema.default(8082),
});

function findLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    throw new ConfigurationError('--lan found no network interface with an IPv4 address; set LAN_HOST');
  }
  return lanInterface.address;
}

await runCommand(async (environment) => {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const { PORT, METRO_PORT, PREVIEW_PORT } = parseEnvironment(portsSchema, environment);
  const lanHost = isLan ? (environment.LAN_HOST ?? findLanHost()) : undefined;
  const serverUrl = `http://${lanHost ?? '127.0.0.1'}:${PORT}`;
  const appEnvironment = { ...environment, EXPO_PUBLIC_API_URL: serverUrl };

  const { commands, result } = concurrently(
    [
      {
        name: 'server',
        command: 'npm run --silent dev:server',
        env: { HOST: isLan ? '0.0.0.0' : '127.0.0.1', PORT, PUBLIC_URL: serverUrl },
      },
      {
        name: 'metro',
        command: `npm run --silent start -w dev/device -- --port ${METRO_PORT} ${isLan ? '--lan' : '--localhost'}`,
        env: { ...appEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
        // Expo needs the terminal to show its QR code and to read its keyboard shortcuts.
        raw: true,
      },
      {
        name: 'preview',
        command: `npm run --silent start -w dev/preview -- --port ${PREVIEW_PORT}`,
        env: { ...appEnvironment, BROWSER: 'none' },
      },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
  );

  const [serverCommand] = commands;
  serverCommand?.stdout.subscribe((output) => {
    if (output.includes('Listening at')) {
      console.log(`
  Server           ${serverUrl}
  Admin            ${serverUrl}/admin (as editor@example.com; the link is printed here)
  Phone (Metro)    http://${lanHost ?? 'localhost'}:${METRO_PORT}
  Browser preview  http://localhost:${PREVIEW_PORT}
`);
    }
  });
  await result.catch(() => {
    process.exitCode = 1;
  });
});
