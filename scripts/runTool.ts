import { spawnSync } from 'node:child_process';

/** Runs a command to its end, and ends this script too if it fails. */
export function runTool(
  command: string,
  args: readonly string[],
  env: Record<string, string> = {},
): void {
  const { error, status } = spawnSync(command, args, {
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
