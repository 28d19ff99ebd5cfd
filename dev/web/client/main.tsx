import { createRoot } from 'react-dom/client';
import './base.css';

// The wide page shows this same page in a frame as narrow as a phone.
const phoneWidthQuery = matchMedia('(max-width: 760px)');
phoneWidthQuery.addEventListener('change', () => location.reload());

const { createPage } = phoneWidthQuery.matches
  ? await import('./phone/PhonePage')
  : await import('./panel/PanelPage');
const container = document.getElementById('root');
if (container) createRoot(container).render(await createPage());
