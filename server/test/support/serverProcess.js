import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { waitUntil } from './waitUntil.js';

const ENTRY_POINT_PATH = path.join(import.meta.dirname, '../../src/index.js');

/**
 * Runs the production entry point. `exitCode` is a promise, and `outputLines` collects stdout and stderr.
 * @param {{ cwd: string, env: object, commandPrefix?: string[] }} options
 */
export function spawnServerProcess({ cwd, env, commandPrefix = [] }) {
  const [command, ...commandArguments] = [...commandPrefix, process.execPath, ENTRY_POINT_PATH];
  const child = spawn(command, commandArguments, { cwd, env });
  const exitCode = once(child, 'close').then(([code]) => code);
  const outputLines = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => outputLines.push(line));
  }

  function listLogEntries(message) {
    const entries = outputLines.filter((line) => line.startsWith('{"')).map((line) => JSON.parse(line));
    return entries.filter((entry) => entry.msg === message);
  }

  function waitForLogEntry(message) {
    return waitUntil(() => {
      const [entry] = listLogEntries(message);
      if (!entry && child.exitCode !== null) throw new Error(`The server exited:\n${outputLines.join('\n')}`);
      return entry;
    });
  }

  /** Resolves with the exit code. */
  function sendSignal(signal) {
    child.kill(signal);
    return exitCode;
  }

  return { exitCode, outputLines, listLogEntries, waitForLogEntry, sendSignal };
}
