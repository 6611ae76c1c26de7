import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const MODULES_DIRECTORY = path.resolve(__dirname, '../../modules');

/** A member whose doc comment starts with `exclusionPrefix` is not expected on the platform. */
const PLATFORMS = [
  { platform: 'ios', extension: '.swift', exclusionPrefix: 'Android only' },
  { platform: 'android', extension: '.kt', exclusionPrefix: 'iOS only' },
];

type Platform = (typeof PLATFORMS)[number];

/** Names are sorted. */
type ModuleContract = { moduleName?: string; functionNames: string[]; eventNames: string[] };

function listCaptures(source: string, pattern: RegExp): string[] {
  return [...new Set([...source.matchAll(pattern)].map((match) => match[1]))].sort();
}

/** Reads the members of the exported module object, and of each `...Events` type. */
function readDeclaredContract(
  checker: ts.TypeChecker,
  file: ts.SourceFile,
  { exclusionPrefix }: Platform,
): ModuleContract {
  function listMemberNames(type: ts.Type): string[] {
    return type
      .getProperties()
      .filter(
        (member) => !member.declarations?.[0].getSourceFile().fileName.includes('node_modules'),
      )
      .filter((member) => {
        const comment = ts.displayPartsToString(member.getDocumentationComment(checker));
        return !comment.startsWith(exclusionPrefix);
      })
      .map((member) => member.name);
  }

  const exports = checker.getExportsOfModule(checker.getSymbolAtLocation(file)!);
  return {
    moduleName: listCaptures(file.text, /NativeModule<\w+>\(\s*'(\w+)'/g)[0],
    functionNames: exports
      .filter((symbol) => symbol.flags & ts.SymbolFlags.Variable)
      .flatMap((symbol) => listMemberNames(checker.getTypeOfSymbol(symbol).getNonNullableType()))
      .sort(),
    eventNames: file.statements
      .filter(ts.isTypeAliasDeclaration)
      .filter((alias) => alias.name.text.endsWith('Events'))
      .flatMap((alias) => listMemberNames(checker.getTypeAtLocation(alias.name)))
      .sort(),
  };
}

function readNativeSource(directory: string, extension: string): string {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(extension))
    .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8'))
    .join('\n');
}

/** Replaces each use of a Swift or Kotlin string constant with its literal. */
function inlineStringConstants(source: string): string {
  const declarations = [...source.matchAll(/^(?:private )?(?:let|const val) (\w+) = ("\w+")$/gm)];
  const literals = new Map(declarations.map(([, name, literal]) => [name, literal]));
  return source.replace(/\w+/g, (word) => literals.get(word) ?? word);
}

function readNativeContract(source: string): ModuleContract {
  const eventArguments = listCaptures(source, /\bEvents\(([^)]*)\)/g).join();
  return {
    moduleName: listCaptures(source, /^\s*Name\("(\w+)"\)/gm)[0],
    functionNames: listCaptures(source, /\b(?:Async)?Function(?:<.*?>)?\("(\w+)"/g),
    eventNames: listCaptures(eventArguments, /"(\w+)"/g),
  };
}

/** Returns one entry for each native implementation of each module in modules/. */
export function readModuleContracts() {
  const getIndexPath = (name: string) => path.join(MODULES_DIRECTORY, name, 'index.ts');
  const directoryNames = readdirSync(MODULES_DIRECTORY).filter((name) =>
    existsSync(path.join(MODULES_DIRECTORY, name, 'expo-module.config.json')),
  );
  const program = ts.createProgram(directoryNames.map(getIndexPath), {
    moduleResolution: ts.ModuleResolutionKind.Bundler,
    lib: ['lib.es2022.d.ts'],
    types: [],
  });

  return directoryNames.flatMap((directoryName) =>
    PLATFORMS.flatMap((platform) => {
      const directory = path.join(MODULES_DIRECTORY, directoryName, platform.platform);
      if (!existsSync(directory)) return [];
      const source = inlineStringConstants(readNativeSource(directory, platform.extension));
      // A platform can have only an app delegate subscriber, which JavaScript does not call.
      if (!source.includes('ModuleDefinition')) return [];
      const indexFile = program.getSourceFile(getIndexPath(directoryName))!;
      return {
        directoryName,
        platform: platform.platform,
        declaredContract: readDeclaredContract(program.getTypeChecker(), indexFile, platform),
        nativeContract: readNativeContract(source),
        sentEventNames: listCaptures(source, /\bsendEvent\(\s*"(\w+)"/g),
      };
    }),
  );
}
