const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const readline = require('node:readline');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Starts the real server on a temporary database. Resolves with `{url, stopServer}`. */
exports.startTestServer = async function startTestServer({ hasDemoData = false } = {}) {
  const server = spawn(
    path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    ['-m', 'dev.test_server', ...(hasDemoData ? ['--demo'] : [])],
    { cwd: SERVER_DIRECTORY, stdio: ['pipe', 'pipe', 'inherit'] },
  );
  const exit = once(server, 'exit');
  const url = await new Promise((resolve, reject) => {
    readline.createInterface(server.stdout).once('line', resolve);
    exit.then(([code]) => reject(new Error(`The test server exited with code ${code}.`)), reject);
  });

  async function stopServer() {
    server.stdin.end();
    await exit;
  }
  return { url, stopServer };
};
