import { lazyCloud } from '../../src/services/firebase/lazyCloud';
import { cloudVerifier } from '../../src/services/verifier';
import { PREVIEW_DATABASE } from '../database';
import { mount } from '../mount';
import { browserServices } from '../services';
import { signedBilling } from '../signedBilling';
import { testLogins } from './testLogins';

const services = browserServices(PREVIEW_DATABASE);

const cloud = lazyCloud({
  prompts: testLogins,
  storage: services.storage,
  connect: async () => (await import('./emulated')).emulatedConnection(),
});

mount({
  ...services,
  cloud,
  billing: signedBilling(),
  verifier: cloudVerifier(cloud),
});
