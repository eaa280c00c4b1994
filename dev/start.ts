/** Starts the server, a mail sink and Expo for development. Ctrl-C stops all of them. */
import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  DEFAULT_DATABASE_URL,
  prepareDatabase,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  runCommand,
} from './serverCommands';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/data');
const EXPO_PATH = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');

// The demo logins are public, so the server listens on this machine alone unless DEV_HOST is set.
const DEV_HOST = process.env.DEV_HOST ?? '127.0.0.1';
const SERVER_PORT = process.env.SERVER_PORT ?? '8000';
const APP_PORT = process.env.APP_PORT ?? '8081';
const MAIL_PORT = process.env.MAIL_PORT ?? '8025';
const serverUrl = `http://${DEV_HOST}:${SERVER_PORT}`;
const appUrl = `http://localhost:${APP_PORT}`;

function readSecretKey(): string {
  const keyPath = path.join(DATA_DIRECTORY, 'secret-key');
  if (!existsSync(keyPath))
    writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(keyPath, 'utf8');
}

function setDefaultEnvironment(): void {
  mkdirSync(path.join(DATA_DIRECTORY, 'media'), { recursive: true });
  const defaults = {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    SECRET_KEY: readSecretKey(),
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, 'media'),
    CORS_ORIGINS: JSON.stringify([
      appUrl,
      `http://127.0.0.1:${APP_PORT}`,
      `http://${DEV_HOST}:${APP_PORT}`,
    ]),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: MAIL_PORT,
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'traymark@example.com',
    LOG_LEVEL: 'WARNING',
    EXPO_PUBLIC_DEV_SERVER_URL: serverUrl,
    // The dev project needs nothing from Expo's servers.
    EXPO_OFFLINE: '1',
  };
  for (const [name, value] of Object.entries(defaults)) process.env[name] ??= value;
}

function startProcess(
  command: string,
  commandArguments: string[],
  stdin: 'inherit' | 'ignore' = 'ignore',
): ChildProcess {
  return spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: [stdin, 'inherit', 'inherit'],
  });
}

function main(): void {
  if (!existsSync(PYTHON_PATH)) {
    console.error('server/.venv is missing. Run `poetry install` in server/ first.');
    process.exit(1);
  }
  setDefaultEnvironment();
  try {
    prepareDatabase();
    runCommand(PYTHON_PATH, '-m', 'dev.demo');
  } catch {
    // The command has printed its own error.
    process.exit(1);
  }

  const children = [
    startProcess(PYTHON_PATH, [
      '-m',
      'traymark',
      'serve',
      '--host',
      DEV_HOST,
      '--port',
      SERVER_PORT,
    ]),
    startProcess(PYTHON_PATH, ['-u', '-m', 'dev.mail_sink', MAIL_PORT]),
    startProcess(EXPO_PATH, ['start', 'dev', '--dev-client', '--port', APP_PORT], 'inherit'),
  ];
  const stopChildren = () => children.forEach((child) => child.kill());
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  for (const child of children) {
    child.on('exit', (exitCode) => {
      process.exitCode ||= exitCode ?? 0;
      stopChildren();
    });
  }
  console.log(`\nApp in a browser: ${appUrl}\nServer: ${serverUrl}\nMail is printed here.\n`);
}

main();
