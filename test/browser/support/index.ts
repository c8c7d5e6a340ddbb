export { expect } from '@playwright/test';
export { openApp } from '../../../scripts/openApp';
export { expectAccessible } from './accessibility';
export { button, field, heading, openTab, tap } from './controls';
export { test } from './fixtures';
export { countTaps, doubleTap, touchDrag } from './touch';
