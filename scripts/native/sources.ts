import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

export const ANDROID = 'android/app/src/main';
export const IOS = 'ios/Rotapenny';

export function textOf(file: string): string {
  return readFileSync(file, 'utf8');
}

export function filesIn(folder: string, named: RegExp): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map(file => path.join(folder, file))
    .filter(file => named.test(file))
    .sort();
}

/** The first group of each match. */
export function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, group = '']) => group);
}

export function syntaxOf(file: string): SgNode {
  return parse(file.endsWith('.kt') ? 'kotlin' : 'swift', textOf(file)).root();
}

export function nodesOf(parent: SgNode, kind: string): SgNode[] {
  return parent.findAll({ rule: { kind } });
}

export const PACKAGE: {
  version: string;
  dependencies: Record<string, string>;
  codegenConfig: {
    name: string;
    android: { javaPackageName: string };
    ios: { modulesProvider: Record<string, string> };
  };
} = JSON.parse(textOf('package.json'));
