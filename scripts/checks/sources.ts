import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import path from 'node:path';

import {
  findAll,
  listFiles,
  readJson,
  readText,
  reportMissing,
  type Check,
} from './files';

const DECLARATIONS_PATH = 'src/services/native/nativeModules.ts';

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from an error with an ERROR node or by inserting a token that has no text. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isInserted = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isInserted
    ? [node]
    : node.children().flatMap(findSyntaxErrors);
}

export const checkSyntax: Check = () =>
  listFiles('*.kt', '*.swift').flatMap(file => {
    const root = parse(
      file.endsWith('.kt') ? 'kotlin' : 'swift',
      readText(file),
    ).root();
    return findSyntaxErrors(root).map(
      node => `${file}:${node.range().start.line + 1} has a syntax error`,
    );
  });

/** Each local module implements the functions and events that TypeScript declares for it. */
export const checkModuleInterfaces: Check = () =>
  listFiles('modules/*Module.kt', 'modules/*Module.swift').flatMap(file => {
    const source = readText(file);
    const className = path.parse(file).name;
    const [body = ''] = findAll(
      readText(DECLARATIONS_PATH),
      new RegExp(`interface ${className} \\{([^}]*)`, 'g'),
    );
    const declared = [
      ...findAll(body, /^ {2}(?!addListener)(\w+)\(/gm),
      ...findAll(body, /event: '(\w+)'/g),
    ];
    const implemented = findAll(
      source,
      /(?:Function|Events)(?:<\w+>)?\("(\w+)"/g,
    );
    const configPath = `${file
      .split('/', 2)
      .join('/')}/expo-module.config.json`;
    const { android, apple } = readJson(configPath);
    const qualifiedName = [
      ...findAll(source, /^package (\S+)/gm),
      className,
    ].join('.');
    return [
      ...reportMissing(declared, implemented, file),
      ...reportMissing(implemented, declared, DECLARATIONS_PATH),
      ...reportMissing(
        [className.replace(/Module$/, '')],
        findAll(source, /\bName\("(\w+)"/g),
        file,
      ),
      ...reportMissing(
        [qualifiedName],
        (file.endsWith('.kt') ? android : apple).modules,
        configPath,
      ),
    ];
  });

export const checkReactRoots: Check = () => {
  const nativeSource = listFiles('android/*.kt', 'ios/*.swift')
    .map(readText)
    .join('\n');
  return reportMissing(
    findAll(
      nativeSource,
      /(?:getMainComponentName\(\): String =|withModuleName:) "(\w+)"/g,
    ),
    findAll(readText('index.js'), /registerComponent\('(\w+)'/g),
    'index.js',
  );
};
