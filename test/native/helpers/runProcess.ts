import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { MediaError, type OperationOptions } from '../../../src/media/MediaEngine';

type ProcessResult = { exitCode: number | null; stdout: Buffer; stderr: string };

type ProcessOptions = { cwd?: string; signal?: AbortSignal; onOutput?: (text: string) => void };

/** Settles only after the process has exited, also when `signal` aborts it. */
export async function runProcess(
  command: string,
  args: (string | number)[],
  { cwd, signal, onOutput }: ProcessOptions = {},
): Promise<ProcessResult> {
  const child = spawn(command, args.map(String), { cwd, stdio: ['ignore', 'pipe', 'pipe'] });
  const stopProcess = () => child.kill();
  signal?.addEventListener('abort', stopProcess);
  const stdoutChunks: Buffer[] = [];
  let stderr = '';
  child.stdout.on('data', (chunk: Buffer) => {
    stdoutChunks.push(chunk);
    onOutput?.(chunk.toString());
  });
  child.stderr.on('data', (chunk: Buffer) => (stderr += chunk.toString()));
  const [exitCode] = (await once(child, 'close')) as [number | null];
  signal?.removeEventListener('abort', stopProcess);
  if (signal?.aborted) throw new MediaError('cancelled', `Cancelled: command=${command}`);
  return { exitCode, stdout: Buffer.concat(stdoutChunks), stderr };
}

/** Returns the standard output. */
export async function runFfmpeg(
  args: (string | number)[],
  options: ProcessOptions = {},
): Promise<Buffer> {
  const result = await runProcess('ffmpeg', ['-nostdin', '-y', '-v', 'error', ...args], options);
  if (result.exitCode !== 0) throw new MediaError('failed', `ffmpeg: ${result.stderr}`);
  return result.stdout;
}

/** Reports the last number that `pattern` captures in a chunk of output, divided by `total`. */
export function createProgressParser(
  pattern: RegExp,
  total: number,
  onProgress: OperationOptions['onProgress'],
): (text: string) => void {
  return (text) => {
    const match = [...text.matchAll(pattern)].at(-1);
    if (match) onProgress?.(Math.min(Number(match[1]) / total, 1));
  };
}
