import { execFile } from 'node:child_process';

/** Runs one of the built server's entry points with exactly these settings. */
export function runBuilt(entry, args, env, cwd = '.') {
  return new Promise((resolve) =>
    execFile(process.execPath, [`server/dist/${entry}.js`, ...args], { env, cwd }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    ),
  );
}
