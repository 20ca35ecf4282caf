import concurrently from 'concurrently';
import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';

const PREVIEW_PORT = 8082;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}/app`;

function runServerCommand(command: string, commandArguments: string[]): void {
  const {status} = spawnSync(command, commandArguments, {cwd: 'server', stdio: 'inherit'});
  if (status !== 0) process.exit(1);
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}
runServerCommand('npm', ['run', '--silent', 'build:dev']);
runServerCommand('node', ['dist-dev/dev/scripts/prepare-database.js']);

const {result} = concurrently(
  [
    {name: 'server', command: 'npm run --silent start:dev', cwd: 'server', env: {PREVIEW_URL}},
    {name: 'metro', command: 'npm run --silent start -- --no-interactive'},
    {name: 'preview', command: `npm run --silent preview -- --port ${PREVIEW_PORT}`},
  ],
  {killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'gray', 'magenta']},
);
result.catch(() => {
  process.exitCode = 1;
});
