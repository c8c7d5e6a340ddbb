import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { parse } from '@bacons/xcode/json';
import { readXml, withDescendants } from '../readXml';
import { captures, filesIn, IOS, PACKAGE, textOf } from './sources';

interface ProjectObject {
  isa: string;
  files?: string[];
  fileRef?: string;
  path?: string;
  buildSettings?: Record<string, unknown>;
}

const objects = parse(textOf(`${IOS}.xcodeproj/project.pbxproj`))
  .objects as Record<string, ProjectObject>;
const fonts = filesIn('assets/fonts', /\.ttf$/);

function filesInPhase(phase: string): string[] {
  return Object.values(objects)
    .flatMap(({ isa, files = [] }) => (isa === phase ? files : []))
    .map(id => objects[objects[id]?.fileRef ?? '']?.path ?? id)
    .map(file => path.join('ios', file))
    .sort();
}

/** Every string under a top-level key of a property list. */
function stringsAt(key: string, file = `${IOS}/Info.plist`): string[] {
  const entries =
    readXml(file).find(({ tag }) => tag === 'dict')?.children ?? [];
  return withDescendants(
    entries.filter((_, at) => entries[at - 1]?.text === key),
  )
    .filter(({ tag }) => tag === 'string')
    .map(({ text }) => text);
}

test('Xcode compiles exactly the source files', () => {
  assert.deepEqual(
    filesInPhase('PBXSourcesBuildPhase'),
    filesIn(IOS, /\.(swift|mm)$/),
  );
});

test('Xcode bundles the fonts, pictures and privacy manifest', () => {
  assert.deepEqual(filesInPhase('PBXResourcesBuildPhase'), [
    ...fonts,
    ...filesIn(IOS, /\.(xcassets|xcprivacy)$/),
  ]);
  assert.deepEqual(
    stringsAt('UIAppFonts').sort(),
    fonts.map(font => path.basename(font)),
  );
});

test('both configurations have the version, Sign in with Apple and a weak link to AlarmKit', () => {
  const configurations = Object.values(objects).flatMap(({ buildSettings }) =>
    buildSettings?.INFOPLIST_FILE ? [buildSettings] : [],
  );
  assert.equal(configurations.length, 2);
  for (const settings of configurations) {
    assert.equal(settings.MARKETING_VERSION, PACKAGE.version);
    assert.match(String(settings.OTHER_LDFLAGS), /-weak_framework,AlarmKit/);
    const entitlements = `ios/${settings.CODE_SIGN_ENTITLEMENTS}`;
    assert.deepEqual(
      stringsAt('com.apple.developer.applesignin', entitlements),
      ['Default'],
    );
  }
});

test('Info.plist allows alarms, background refresh and Google sign-in', () => {
  assert.match(stringsAt('NSAlarmKitUsageDescription').join(), /alarms/);
  assert.deepEqual(stringsAt('UIBackgroundModes'), ['fetch']);
  assert.deepEqual(stringsAt('BGTaskSchedulerPermittedIdentifiers'), [
    'com.transistorsoft.fetch',
  ]);
  assert(
    stringsAt('CFBundleURLTypes').includes('$(GOOGLE_REVERSED_CLIENT_ID)'),
  );
});

test("the file library's reading of disk space, for which the privacy manifest has no reason, is left out", () => {
  const [flag] = captures(
    textOf(
      'node_modules/react-native-file-access/ReactNativeFileAccess.podspec',
    ),
    /defined\?\((\$\w*Privacy\w*)\)/g,
  );
  assert.deepEqual(captures(textOf('ios/Podfile'), /^(\S+) = true$/gm), [flag]);
});

test('the icon and the launch screen have their pictures', () => {
  const sets = filesIn(IOS, /\.(appiconset|colorset|imageset)$/);
  assert.deepEqual(
    sets.map(set => path.parse(set).name),
    ['AppIcon', ...stringsAt('UILaunchScreen')],
  );
  for (const set of sets) {
    const contents = textOf(`${set}/Contents.json`);
    for (const file of captures(contents, /"filename" ?: "(.*?)"/g)) {
      assert(existsSync(`${set}/${file}`), `${set} lacks ${file}`);
    }
  }
});

test('the dev menu, which is nil in a release build, is never passed without a fallback', () => {
  const passed = filesIn(IOS, /\.swift$/).flatMap(file =>
    captures(textOf(file), /devMenuConfiguration: (.*)/g),
  );
  assert.notEqual(passed.length, 0);
  for (const value of passed) {
    assert.match(value, /\?\? RCTDevMenuConfiguration\(\)$/);
  }
});
