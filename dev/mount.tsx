import { createRoot } from 'react-dom/client';
import App from '../App';
import type { Services } from '../src/services';
import './fonts.css';
import './page.css';

export function mount(services: Services) {
  createRoot(document.getElementById('root')!).render(
    <App services={services} />,
  );
}
