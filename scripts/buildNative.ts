// Builds build/native/media-cli, the host build of the C++ that the phones run.
import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

const sourceDirectory = join(__dirname, '../modules/media-engine/cpp');
const buildDirectory = join(__dirname, '../build/native');

function runCmake(...cmakeArguments: string[]) {
  execFileSync('cmake', cmakeArguments, { stdio: 'inherit' });
}

runCmake('-S', sourceDirectory, '-B', buildDirectory, '-DCMAKE_BUILD_TYPE=Release');
runCmake('--build', buildDirectory, '--parallel', String(availableParallelism()));
