import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { PartnerSecrets } from '@pataca/server/http/guards';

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

/** Runs the built production server, as `npm run server:start` does. */
export function spawnServer(settings: Record<string, string>, cwd = '.'): Promise<ServerProcess> {
  const server = spawn(process.execPath, ['server/dist/main.js'], {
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
