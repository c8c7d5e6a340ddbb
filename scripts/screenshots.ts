import { chromium, type Page } from '@playwright/test';
import { sampleLife } from '../dev/sample/life';
import { BRITISH_PHONE, systemChromium } from './chromium';
import { openApp } from './openApp';
import { servePreview } from './servePreview';

const TODAY = '2027-03-10';
const ANIMATION_MS = 600;

interface Picture {
  tab: string;
  buttons?: string[];
  dark?: true;
  tablet?: true;
}

const PICTURES: Record<string, Picture> = {
  today: { tab: 'Today' },
  calendar: { tab: 'Calendar' },
  overlap: { tab: 'Calendar', buttons: ['Partner', 'Overlap'] },
  share: { tab: 'Calendar', buttons: ['Share my rota'] },
  money: { tab: 'Money' },
  'today-dark': { tab: 'Today', dark: true },
  tablet: { tab: 'Calendar', tablet: true },
};

async function pose(page: Page, { tab, buttons = [], dark, tablet }: Picture) {
  if (tablet) {
    await page.setViewportSize({ width: 1180, height: 820 });
  }
  await page.emulateMedia({ colorScheme: dark ? 'dark' : 'light' });
  await openApp(page, { now: `${TODAY}T09:00`, changes: sampleLife(TODAY) });
  await page.getByRole('tab', { name: tab }).tap();
  for (const name of buttons) {
    await page.getByRole('button', { name, exact: true }).tap();
  }
  await page.waitForTimeout(ANIMATION_MS);
}

async function retakePictures() {
  const { baseURL, close } = await servePreview('.cache/screenshots');
  const browser = await chromium.launch(
    systemChromium('--disable-lcd-text', '--font-render-hinting=none'),
  );
  try {
    for (const [name, picture] of Object.entries(PICTURES)) {
      const page = await browser.newPage({ ...BRITISH_PHONE, baseURL });
      await pose(page, picture);
      await page.screenshot({ path: `docs/images/${name}.png` });
      await page.close();
      console.log(`docs/images/${name}.png`);
    }
  } finally {
    await browser.close();
    await close();
  }
}

retakePictures();
