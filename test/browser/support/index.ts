export { expect } from '@playwright/test';
export { openApp } from '../../../scripts/openApp';
export { expectAccessible } from './accessibility';
export { test } from './fixtures';
export { countTaps, touchDrag } from './touch';
