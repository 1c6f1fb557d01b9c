/** Prepares the database, then runs the API, the Celery worker with beat, and Expo until Ctrl-C. */
const { spawn, spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const CELERY = 'celery --quiet --app dev.wsgi:celery_app';
const SERVER_COMMANDS = [
  'gunicorn --workers 1 --reload --graceful-timeout 1 dev.wsgi:app',
  `${CELERY} worker --pool threads --concurrency 2`,
  `${CELERY} beat --schedule .data/beat-schedule`,
];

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

/** Detached, so that Ctrl-C reaches it once, as the SIGTERM of `stopProcesses`. */
function startServerProcess(command) {
  const [programName, ...programArguments] = command.split(' ');
  return spawn(path.join(SERVER_DIRECTORY, '.venv/bin', programName), programArguments, {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
  });
}

/** Expo gets the terminal itself, which it needs for its QR code and its keyboard shortcuts. */
function startExpo(expoArguments) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}

prepareServer();
const children = [...SERVER_COMMANDS.map(startServerProcess), startExpo(process.argv.slice(2))];

function stopProcesses() {
  for (const child of children.splice(0)) child.kill('SIGTERM');
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopProcesses);
for (const child of children) {
  child.on('exit', (exitCode) => {
    if (children.length > 0) process.exitCode = exitCode;
    stopProcesses();
  });
}
