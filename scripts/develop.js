/** Prepares the database, then runs the API, the Celery worker with beat, and Expo until Ctrl-C. */
const { spawn, spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { concurrently } = require('concurrently');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

function prepareServer() {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!fs.existsSync(pythonPath)) {
    console.error(
      "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
    );
    process.exit(1);
  }
  fs.mkdirSync(path.join(SERVER_DIRECTORY, '.data'), { recursive: true });
  const { status } = spawnSync(pythonPath, ['-m', 'dev.prepare'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

function startServer() {
  const celery = '.venv/bin/celery --quiet --app dev.wsgi:celery_app';
  return concurrently(
    [
      {
        name: 'api',
        command: 'exec .venv/bin/gunicorn --workers 1 --reload --graceful-timeout 1 dev.wsgi:app',
      },
      { name: 'worker', command: `exec ${celery} worker --pool threads --concurrency 2` },
      { name: 'beat', command: `exec ${celery} beat --schedule .data/beat-schedule` },
    ],
    {
      cwd: SERVER_DIRECTORY,
      prefixColors: ['blue', 'magenta', 'cyan'],
      killOthersOn: ['failure', 'success'],
    },
  );
}

/** Expo gets the terminal itself, which it needs for its QR code and its keyboard shortcuts. */
function startExpo(expoArguments) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}

prepareServer();
const server = startServer();
const expo = startExpo(process.argv.slice(2));

expo.on('exit', () => server.commands.forEach((command) => command.kill('SIGINT')));
server.result.then(
  () => expo.kill('SIGINT'),
  () => expo.kill('SIGINT'),
);
