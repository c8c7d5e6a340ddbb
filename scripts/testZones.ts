import { runTool } from './runTool';

/** One on, one far behind and one far ahead of UTC, each with its own clock changes. */
const ZONES = ['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'];

for (const zone of ZONES) {
  console.log(`\nThe rules in ${zone}`);
  runTool('jest', ['src/domain'], { TEST_TZ: zone });
}
