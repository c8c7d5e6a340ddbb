import { PREVIEW_DATABASE } from './database';
import { mount } from './mount';
import { browserServices } from './services';

mount(browserServices(PREVIEW_DATABASE));
