import { readFileSync } from 'node:fs';
import { FONTS } from './typography';

const read = path => readFileSync(path, 'utf8');

test.each(Object.values(FONTS))('%s is found on every platform', family => {
  const postScriptName = Buffer.from(family, 'utf16le').swap16();
  expect(
    readFileSync(`assets/fonts/${family}.ttf`).includes(postScriptName),
  ).toBe(true);
  expect(read('ios/Rotapenny/Info.plist')).toContain(
    `<string>${family}.ttf</string>`,
  );
  expect(read('ios/Rotapenny.xcodeproj/project.pbxproj')).toContain(
    `${family}.ttf in Resources */,`,
  );
  expect(read('dev/fonts.css')).toContain(`font-family: '${family}'`);
});
