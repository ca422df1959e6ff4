import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

import type { PartnerSecrets } from '@pataca/server/core/callers/guards';

const { scripts } = JSON.parse(readFileSync('package.json', 'utf8')) as {
  scripts: Record<'server:start', string>;
};

export interface ServerProcess {
  url: string;
  port: number;
  process: ChildProcess;
  logLines: string[];
  /** Gives the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export function productionSettings(
  databaseUrl: string,
  smtpUrl: string,
  secrets: PartnerSecrets,
): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Pataca <no-reply@example.com>',
    BANK_SECRET: secrets.bank,
    ISSUER_SECRET: secrets.issuer,
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** Runs the command of `npm run server:start` without npm, so that a signal reaches the server itself. */
export function spawnServer(settings: Record<string, string>, cwd = '.'): Promise<ServerProcess> {
  const server = spawn(scripts['server:start'], {
    shell: true,
    cwd,
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(server, 'close');
  const logLines: string[] = [];
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    server.kill(signal);
    await exited;
    return server.exitCode;
  }

  return new Promise((resolve, reject) => {
    createInterface(server.stderr).on('line', (line) => logLines.push(line));
    createInterface(server.stdout).on('line', (line) => {
      logLines.push(line);
      const { port } = JSON.parse(line) as { port?: number };
      if (port) resolve({ url: `http://127.0.0.1:${port}`, port, process: server, logLines, stop });
    });
    exited.then(() => reject(new Error(logLines.join('\n'))), reject);
  });
}
