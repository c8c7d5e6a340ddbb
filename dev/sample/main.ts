import { dayAt } from '../../src/domain/days';
import { fillDatabase } from '../database';
import { mount } from '../mount';
import { browserServices } from '../services';
import { sampleLife } from './life';

/** Apart from the preview's own database, so that trying the sample loses nothing. */
const SAMPLE_DATABASE = 'rotapenny-sample';
const FILLED_ON = 'sampleFilledOn';

const today = dayAt(Date.now());
if (localStorage.getItem(FILLED_ON) !== today) {
  await fillDatabase(SAMPLE_DATABASE, sampleLife(today));
  localStorage.setItem(FILLED_ON, today);
}
mount(browserServices(SAMPLE_DATABASE));
