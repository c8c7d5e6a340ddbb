import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { test } from 'node:test';
import {
  ANDROID,
  captures,
  filesIn,
  IOS,
  nodesOf,
  PACKAGE,
  syntaxOf,
  textOf,
} from './sources';

const GENERATED = '.cache/codegen';
const SWIFT_CLASSES = {
  AlarmScheduler: 'AlarmBridge',
  AppStoreBilling: 'BillingBridge',
};
const SWIFT_TYPES: Record<string, string> = {
  'NSString *': 'String',
  double: 'Double',
  RCTPromiseResolveBlock: 'Resolve',
  RCTPromiseRejectBlock: 'Reject',
};
const { codegenConfig } = PACKAGE;

rmSync(GENERATED, { recursive: true, force: true });
execFileSync('react-native', [
  'codegen',
  '--platform=all',
  '--source=app',
  `--outputPath=${GENERATED}`,
]);

function fileNamed(folder: string, name: string): string {
  const [file] = filesIn(folder, new RegExp(`/${name}$`));
  assert(file, `There is no ${name} in ${folder}`);
  return file;
}

function onOneLine(file: string): string {
  return textOf(file).replace(/\s+/g, ' ');
}

/** As Objective-C sees them: `cancel:String resolve:Resolve reject:Reject`. */
function swiftMethodsIn(file: string): string[] {
  return nodesOf(syntaxOf(file), 'function_declaration')
    .filter(method => method.text().startsWith('@objc public static'))
    .map(method =>
      nodesOf(method, 'parameter')
        .map(parameter => parameter.text().replace(/: (@escaping )?/, ':'))
        .join(' ')
        .replace(/^_ \w+/, method.field('name')?.text() ?? ''),
    );
}

const header = onOneLine(
  fileNamed(`${GENERATED}/build`, `${codegenConfig.name}.h`),
);

test('iOS has a provider for every spec', () => {
  const specs = captures(header, /@protocol Native(\w+)Spec/g);
  assert.deepEqual(Object.keys(codegenConfig.ios.modulesProvider), specs);
  assert.deepEqual(Object.keys(SWIFT_CLASSES), specs);
});

for (const [module, swiftClass] of Object.entries(SWIFT_CLASSES)) {
  test(`iOS passes every generated method of ${module} on to Swift`, () => {
    const provider = codegenConfig.ios.modulesProvider[module];
    const glue = onOneLine(fileNamed(IOS, `${provider}.mm`));
    const inSwift = swiftMethodsIn(fileNamed(IOS, `${swiftClass}.swift`));
    for (const part of [
      `@implementation ${provider} `,
      `<Native${module}Spec>`,
      `Native${module}SpecJSI>(params)`,
      `moduleName { return @"${module}"; }`,
    ]) {
      assert(glue.includes(part), `${provider}.mm lacks ${part}`);
    }

    const protocol = new RegExp(`@protocol Native${module}Spec(.*?)@end`, 'g');
    const methods = captures(
      captures(header, protocol).join(),
      /- \(void\)(.*?);/g,
    );
    assert.notEqual(methods.length, 0);
    for (const method of methods) {
      assert(glue.includes(`- (void)${method} {`), `No glue for ${method}`);
      if (method.includes(':')) {
        const call = `{ [${swiftClass} ${method.replace(/\(.*?\)/g, '')}]; }`;
        assert(glue.includes(`${method} ${call}`), `No call ${call}`);
        const signature = method.replace(
          /\((.*?)\)\w+/g,
          (_, type: string) => SWIFT_TYPES[type] ?? type,
        );
        assert(inSwift.includes(signature), `No Swift for ${signature}`);
      } else {
        const isInSwift = inSwift.some(one => one.startsWith(`${method}:`));
        assert(isInSwift, `No Swift for ${method}`);
      }
    }
  });
}

test('Android overrides exactly the generated methods of AlarmScheduler', () => {
  const java = textOf(fileNamed(GENERATED, 'NativeAlarmSchedulerSpec.java'));
  const generated = captures(java, /abstract void (.*);/g).map(method =>
    method.replace(/ \w+(?=[,)])/g, '').replace(/\bdouble\b/g, 'Double'),
  );
  const module = syntaxOf(fileNamed(ANDROID, 'AlarmSchedulerModule.kt'));
  const overridden = (nodesOf(module, 'class_body')[0]?.children() ?? [])
    .filter(member => member.text().startsWith('override fun'))
    .map(method => {
      const [name] = nodesOf(method, 'simple_identifier');
      const types = nodesOf(method, 'parameter').map(parameter =>
        parameter.text().replace(/^\w+: /, ''),
      );
      return `${name?.text()}(${types.join(', ')})`;
    });
  assert.notEqual(generated.length, 0);
  assert.deepEqual(overridden.sort(), generated.sort());

  const { javaPackageName } = codegenConfig.android;
  assert(module.text().includes(`${javaPackageName}.NativeAlarmSchedulerSpec`));
});

test("the module's package is in Android's package list", () => {
  const application = textOf(fileNamed(ANDROID, 'MainApplication.kt'));
  assert.match(application, /add\(AlarmSchedulerPackage\(\)\)/);
});
