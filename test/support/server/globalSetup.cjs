const { fork } = require('node:child_process');

/** Starts the process that hosts the servers of one Jest or Vitest run. It exits when the runner does. */
module.exports = async function startServerHost() {
  const host = fork(require.resolve('./main.ts'), { execArgv: ['--import', 'tsx'] });
  process.env.TEST_SERVER_HOST_URL = await new Promise((resolve, reject) => {
    host.once('message', resolve);
    host.once('exit', (exitCode) => reject(new Error(`The server host exited with code ${exitCode}`)));
  });
  host.unref();
  host.channel.unref();
};
