import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';
import sirv from 'sirv';

import {
  DEFAULT_DATABASE_URL,
  prepareDatabase,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  runCommand,
} from '../../../dev/serverCommands';

async function listenOnFreePort(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

async function findFreePort() {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

/** Serves the exported dev app, and runs the real server on a database of its own. */
export default async function startServers() {
  const appServer = createServer(sirv(path.join(ROOT_DIRECTORY, 'dev/dist'), { single: true }));
  const appUrl = `http://127.0.0.1:${await listenOnFreePort(appServer)}`;
  const serverPort = await findFreePort();
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = `traymark_e2e_${randomBytes(8).toString('hex')}`;
  Object.assign(process.env, {
    APP_URL: appUrl,
    SERVER_URL: `http://127.0.0.1:${serverPort}`,
    DATABASE_URL: databaseUrl.href,
    SECRET_KEY: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: mkdtempSync(path.join(tmpdir(), 'traymark-media-')),
    CORS_ORIGINS: JSON.stringify([appUrl]),
  });
  prepareDatabase();

  mkdirSync(path.join(ROOT_DIRECTORY, 'test-results'), { recursive: true });
  const logFile = openSync(path.join(ROOT_DIRECTORY, 'test-results/server.log'), 'w');
  const server = spawn(PYTHON_PATH, ['-m', 'traymark', 'serve', '--port', String(serverPort)], {
    stdio: ['ignore', logFile, logFile],
  });
  const serverExit = once(server, 'exit');
  await expect(() => fetch(`${process.env.SERVER_URL}/health`)).toPass({ timeout: 90_000 });

  return async () => {
    appServer.close();
    server.kill();
    await serverExit;
    runCommand(PYTHON_PATH, '-m', 'dev.database', 'drop');
    rmSync(process.env.MEDIA_DIRECTORY, { recursive: true });
  };
}
