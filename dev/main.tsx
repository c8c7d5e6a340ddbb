import { mount } from './mount';
import { browserServices } from './services';

mount(browserServices('rotapenny'));
