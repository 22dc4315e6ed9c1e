// Parses the app's Kotlin and Swift files. It finds syntax errors, not type errors.

import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import {
  ANDROID_SOURCE_DIRECTORY,
  findFiles,
  IOS_SOURCE_DIRECTORY,
  readText,
} from './mobileFiles';

/** The parser marks an unexpected token as ERROR, and a missing one as an empty leaf. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isError =
    node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

function checkFile(language: string, file: string): string[] {
  return findErrorNodes(parse(language, readText(file)).root()).map(
    node =>
      `${path.basename(file)}:${node.range().start.line + 1}: syntax error`
  );
}

export function checkSyntax(): string[] {
  registerDynamicLanguage({ kotlin, swift });
  return [
    ...findFiles(ANDROID_SOURCE_DIRECTORY, /\.kt$/).flatMap(file =>
      checkFile('kotlin', file)
    ),
    ...findFiles(IOS_SOURCE_DIRECTORY, /\.swift$/).flatMap(file =>
      checkFile('swift', file)
    ),
  ];
}
