import '../global.css';
import './preview/fonts.css';
import './preview/page.css';
import { createRoot } from 'react-dom/client';
import iconUrl from '../assets/brand/icon.svg';
import { DesktopPreview } from './preview/DesktopPreview';
import { startApp } from './preview/startApp';

const rootElement = document.getElementById('root');
const desktopMediaQuery = window.matchMedia('(width > 1400px)');

document.getElementById('favicon').href = iconUrl;
desktopMediaQuery.addEventListener('change', () => window.location.reload());

if (desktopMediaQuery.matches) {
  createRoot(rootElement).render(<DesktopPreview appUrl={window.location.href} />);
} else {
  startApp(rootElement);
}
