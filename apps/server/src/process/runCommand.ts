import { ConfigurationError } from '../settings/ConfigurationError';
import { type Environment, loadEnvironment } from '../settings/environment';

/** Runs an entry point. A ConfigurationError ends the process with one line on stderr and exit code 1. */
export async function runCommand(command: (environment: Environment) => Promise<void>): Promise<void> {
  try {
    await command(loadEnvironment());
  } catch (error) {
    if (!(error instanceof ConfigurationError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}
