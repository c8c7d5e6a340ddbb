import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { readXml, withDescendants, type XmlElement } from '../readXml';
import { ANDROID, captures, filesIn, PACKAGE, textOf } from './sources';

const KOTLIN = `${ANDROID}/java/com/rotapenny/app`;
const REFRESH = `${KOTLIN}/refresh/RefreshService.kt`;
const REACT_NATIVE = 'node_modules/react-native/ReactAndroid/src/main/java';
const COMPONENT =
  /^class \w+ : \w*(Activity|Application|Receiver|Service)\(\)/m;

const manifest = readXml(`${ANDROID}/AndroidManifest.xml`);
const components = manifest.filter(({ tag }) =>
  ['activity', 'application', 'receiver', 'service'].includes(tag),
);

function nameOf({ attributes }: XmlElement): string {
  return attributes['android:name'] ?? '';
}

function shortNameOf(element: XmlElement): string {
  return nameOf(element).replace(/.*\./, '');
}

function declared(shortName: string): XmlElement {
  const element = manifest.find(one => shortNameOf(one) === shortName);
  assert(element, `The manifest lacks ${shortName}`);
  return element;
}

test('the manifest lists exactly the components in the source', () => {
  const inSource = filesIn(KOTLIN, /\.kt$/)
    .filter(file => COMPONENT.test(textOf(file)))
    .map(file => file.slice(KOTLIN.length, -'.kt'.length).replaceAll('/', '.'));
  assert.deepEqual(components.map(nameOf).sort(), inSource.sort());
});

test('the alarm components, and no others, run before the first unlock', () => {
  for (const component of components) {
    assert.equal(
      component.attributes['android:directBootAware'] === 'true',
      nameOf(component).startsWith('.alarms.'),
      nameOf(component),
    );
  }
});

test('alarms are re-armed after everything that clears or moves them', () => {
  const heard = withDescendants([declared('RearmReceiver')])
    .filter(({ tag }) => tag === 'action')
    .map(shortNameOf);
  assert.deepEqual(heard.sort(), [
    'BOOT_COMPLETED',
    'LOCKED_BOOT_COMPLETED',
    'MY_PACKAGE_REPLACED',
    'SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    'TIMEZONE_CHANGED',
    'TIME_SET',
  ]);
});

test('the permissions are those that the manual explains', () => {
  const asked = manifest
    .filter(({ tag }) => tag === 'uses-permission')
    .filter(({ attributes }) => attributes['tools:node'] !== 'remove')
    .map(shortNameOf);
  const [section = ''] = captures(
    textOf('docs/phones.md'),
    /## Permissions(.*?)\n## /gs,
  );
  assert.deepEqual(asked.sort(), captures(section, /`([A-Z_]+)`/g).sort());
});

test('no library adds a permission', () => {
  const added = Object.keys(PACKAGE.dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(file => existsSync(file))
    .flatMap(file => readXml(file))
    .filter(({ tag }) => tag === 'uses-permission')
    .map(shortNameOf);
  const removed = manifest
    .filter(({ attributes }) => attributes['tools:node'] === 'remove')
    .map(shortNameOf);
  assert.deepEqual(new Set(added), new Set(removed));
});

test('opening the app schedules a refresh job that outlasts a restart', () => {
  assert.equal(
    declared('RefreshService').attributes['android:permission'],
    'android.permission.BIND_JOB_SERVICE',
  );
  assert.equal(declared('RECEIVE_BOOT_COMPLETED').tag, 'uses-permission');
  assert.match(
    textOf(REFRESH),
    /\.setPeriodic\(\w+\)\s*\.setPersisted\(true\)/,
  );
  assert.match(
    textOf(`${KOTLIN}/MainActivity.kt`),
    /RefreshService\.keepScheduled\(this\)/,
  );
});

test('the refresh job starts the task that the entry file registers', () => {
  const registered = captures(
    textOf('src/services/device/backgroundRefresh.android.ts'),
    /registerHeadlessTask\('(\w+)'/g,
  );
  const [started] = captures(textOf(REFRESH), /TASK_NAME = "(\w+)"/g);
  assert.deepEqual(registered, [started]);
  assert.match(textOf('index.js'), /^refreshInBackground\(/m);
});

test('the refresh job imports only public types from React Native', () => {
  const imports = captures(textOf(REFRESH), /^import (com\.facebook\..*)/gm);
  assert(imports.length > 0);
  for (const name of imports) {
    const file = `${REACT_NATIVE}/${name.replaceAll('.', '/')}`;
    const declaration = `^public (abstract class|class|interface|object) ${path.basename(file)}\\b`;
    const source = textOf(
      existsSync(`${file}.kt`) ? `${file}.kt` : `${file}.java`,
    );
    assert.match(source, new RegExp(declaration, 'm'), name);
  }
});

test("iOS's refresh library is left out of the Android build", () => {
  const { dependencies } = require('../../react-native.config.js');
  assert.deepEqual(dependencies['react-native-background-fetch'].platforms, {
    android: null,
  });
});

test('every resource that is named exists, and every one is used', () => {
  const defined = filesIn(`${ANDROID}/res`, /\.\w+$/).flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    return type === 'values'
      ? readXml(file)
          .filter(({ tag }) => tag !== 'resources' && tag !== 'item')
          .map(({ tag, attributes }) => `${tag}/${attributes.name}`)
      : [
          `${type}/${path.parse(file).name}`,
          ...captures(textOf(file), /"@\+(id\/\w+)/g),
        ];
  });
  const named = filesIn(ANDROID, /\.(kt|xml)$/)
    .flatMap(file => captures(textOf(file), /(?:\bR\.|[">]@)([a-z]+[./]\w+)/g))
    .map(name => name.replace('.', '/'));
  assert.deepEqual(new Set(named), new Set(defined));
});

test("Android's version is the package's", () => {
  const gradle = textOf('android/app/build.gradle');
  assert.deepEqual(captures(gradle, /versionName "(.*)"/g), [PACKAGE.version]);
});
