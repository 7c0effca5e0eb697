import './desktopPreview.css';
import { ControlPanel } from './ControlPanel';
import { useServiceState } from './useServiceState';

// The iframe gives the app a phone-sized window, which Dimensions and Modal both measure.
export function DesktopPreview({ appUrl }) {
  const serviceState = useServiceState();

  return (
    <main className="desktop-preview">
      <iframe src={appUrl} title="Understory" />
      <aside>
        <h1>Understory preview</h1>
        {serviceState && <ControlPanel {...serviceState} />}
      </aside>
    </main>
  );
}
