import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { SgNode } from '@ast-grep/napi';
import { readXml } from '../readXml';
import { ANDROID, filesIn, IOS, syntaxOf } from './sources';

/** The parser marks text that it cannot place, and makes up an empty token where one is missing. */
function faultyLines(node: SgNode): number[] {
  const isFault =
    node.kind() === 'ERROR' || (!node.isNamed() && node.text() === '');
  return isFault
    ? [node.range().start.line + 1]
    : node.children().flatMap(faultyLines);
}

test('the Swift and the Kotlin parse', () => {
  const files = [...filesIn(IOS, /\.swift$/), ...filesIn(ANDROID, /\.kt$/)];
  const faults = files.flatMap(file =>
    faultyLines(syntaxOf(file)).map(line => `${file}:${line}`),
  );
  assert.deepEqual(faults, []);
});

test('the property lists, manifest and resources are well formed', () => {
  for (const folder of [IOS, ANDROID]) {
    for (const file of filesIn(
      folder,
      /\.(xml|plist|entitlements|xcprivacy)$/,
    )) {
      assert.doesNotThrow(() => readXml(file), file);
    }
  }
});
