import { keepGoogleOffline } from '../emulators/offline';

// The emulator hands its discovery process none of the launcher's settings,
// and tells its workers that they are on Google Cloud.
const hub = process.env.FIREBASE_EMULATOR_HUB;
if (!hub) {
  throw new Error('Run this through `npm run emulators`.');
}
keepGoogleOffline(hub);
