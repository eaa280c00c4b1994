import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.dirname(__dirname);
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
export const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/traymark_dev';

/** Runs a command to its end with the server's settings from `process.env`. */
export function runCommand(command: string, ...commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

export function prepareDatabase(): void {
  runCommand(PYTHON_PATH, '-m', 'dev.database', 'create');
  runCommand(PYTHON_PATH, '-m', 'traymark', 'migrate');
}
