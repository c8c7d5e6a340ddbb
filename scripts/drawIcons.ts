import { readFileSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { systemChromium } from './chromium';
import { readXml } from './readXml';

const ICON = 'design/icon.svg';
const ONE_COLOUR = 'design/icon-one-colour.svg';
const DRAWABLES = 'android/app/src/main/res/drawable';
const CATALOGUE = 'ios/Rotapenny/Images.xcassets';

/** The sources are drawn on the grid of Android's adaptive icons. */
const GRID = 108;
const LAUNCH_MARK_POINTS = 144;

/** Shows the middle `shown` units of the grid, `dp` wide. */
function writeDrawable(name: string, svg: string, dp = GRID, shown = GRID) {
  const paths = readXml(svg)
    .filter(({ tag }) => tag === 'path')
    .map(
      ({ attributes }) => `        <path
            android:fillColor="${attributes.fill}"
            android:fillType="${attributes['fill-rule'] ? 'evenOdd' : 'nonZero'}"
            android:pathData="${attributes.d}" />`,
    );
  const shift = (shown - GRID) / 2;
  writeFileSync(
    `${DRAWABLES}/${name}.xml`,
    `<!-- Made from ${svg} by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${shown}"
    android:viewportHeight="${shown}">
    <group android:translateX="${shift}" android:translateY="${shift}">
${paths.join('\n')}
    </group>
</vector>
`,
  );
}

async function writePictures() {
  const browser = await chromium.launch(systemChromium());
  const page = await browser.newPage();

  async function draw(file: string, pixels: number, ground: 'square' | 'none') {
    const style = ground === 'square' ? 'rx: 0' : 'display: none';
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } rect { ${style} }</style>${readFileSync(ICON, 'utf8')}`,
    );
    await page.screenshot({
      path: `${CATALOGUE}/${file}`,
      omitBackground: ground === 'none',
    });
  }

  await draw('AppIcon.appiconset/AppIcon.png', 1024, 'square');
  for (const scale of [2, 3]) {
    const file = `LaunchMark.imageset/LaunchMark@${scale}x.png`;
    await draw(file, LAUNCH_MARK_POINTS * scale, 'none');
  }
  await browser.close();
}

writeDrawable('ic_launcher_foreground', ICON);
writeDrawable('ic_launcher_monochrome', ONE_COLOUR);
writeDrawable('ic_notification', ONE_COLOUR, 24, 56);
writePictures();
