import { createRoot } from 'react-dom/client';
import App from '../App';
import type { Services } from '../src/services';
import { keepDragsFromClicking } from './mouse';
import { onOutcomesPicked } from './standIns';
import './fonts.css';
import './page.css';

function offerPanel() {
  console.info('Press F2, or open /panel.html, to pick what the stand-ins do.');
  window.addEventListener('keydown', ({ key }) => {
    if (key === 'F2') {
      window.open('/panel.html', 'stand-ins', 'width=400,height=580');
    }
  });
  // On a phone these things change elsewhere, and the app then comes to the front.
  onOutcomesPicked(() => document.dispatchEvent(new Event('visibilitychange')));
}

export function mount(services: Services) {
  offerPanel();
  keepDragsFromClicking();
  createRoot(document.getElementById('root')!).render(
    <App services={services} />,
  );
}
