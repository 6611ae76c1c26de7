import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, REPOSITORY_ROOT, runExpo } from './runExpo';

type AutolinkedModule = { packageName: string; projects?: { sourceDir: string }[] };

export type PrebuiltProject = ReturnType<typeof prebuildProject>;

function copyCheckout(projectRoot: string): void {
  const gitArguments = ['ls-files', '-z', '--cached', '--others', '--exclude-standard'];
  const output = execFileSync('git', gitArguments, { cwd: REPOSITORY_ROOT, encoding: 'utf8' });
  for (const filePath of output.split('\0').filter(Boolean)) {
    const sourcePath = path.join(REPOSITORY_ROOT, filePath);
    if (existsSync(sourcePath)) cpSync(sourcePath, path.join(projectRoot, filePath));
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));
}

/** Generates the native project in a copy of the checkout, because prebuild edits files in place. */
export function prebuildProject(platform: 'ios' | 'android') {
  const projectRoot = createTemporaryDirectory();
  copyCheckout(projectRoot);
  runExpo('expo', ['prebuild', '--no-install', '--platform', platform], projectRoot);

  const linkingPlatform = platform === 'ios' ? 'apple' : 'android';
  const resolveArguments = ['resolve', '--json', '--platform', linkingPlatform];
  const autolinking: { modules: AutolinkedModule[] } = JSON.parse(
    runExpo('expo-modules-autolinking', resolveArguments, projectRoot),
  );

  return {
    projectRoot,
    autolinkedModules: autolinking.modules,
    /** The directories of modules/ that have sources for `platform`. */
    localModuleNames: readdirSync(path.join(projectRoot, 'modules')).filter((name) =>
      existsSync(path.join(projectRoot, 'modules', name, platform)),
    ),
    readFile: (filePath: string) => readFileSync(path.join(projectRoot, filePath), 'utf8'),
    deleteProject: () => rmSync(projectRoot, { recursive: true }),
  };
}
