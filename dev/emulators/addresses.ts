/** The `demo-` prefix tells Firebase's tools that no real project stands behind it. */
export const PROJECT_ID = 'demo-rotapenny';

export const HOST = '127.0.0.1';

/** Every port counts up from EMULATOR_PORT, so that several sets can run side by side. */
export function emulatorPorts(setting: string | undefined) {
  const base = Number(setting || 9400);
  if (!Number.isInteger(base) || base < 1024 || base > 65_000) {
    throw new Error(
      `EMULATOR_PORT must be a number from 1024 to 65000, not "${setting}".`,
    );
  }
  return {
    auth: base,
    firestore: base + 1,
    functions: base + 2,
    testStore: base + 3,
    hub: base + 4,
    logging: base + 5,
    websocket: base + 6,
    eventarc: base + 7,
    tasks: base + 8,
  };
}

export type EmulatorPorts = ReturnType<typeof emulatorPorts>;
