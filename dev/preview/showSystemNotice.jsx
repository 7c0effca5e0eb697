import { createRoot } from 'react-dom/client';
import styleText from './systemNotice.css?inline';

const NOTICE_DURATION_MS = 3000;

/** Shows what a phone would pass to another app, such as a share or a link. */
export function showSystemNotice({ title, message, imageUrl }) {
  const host = document.body.appendChild(document.createElement('div'));
  host.ariaHidden = 'true';
  // A closed shadow root keeps this text out of end-to-end queries for the app's own text.
  const root = createRoot(host.attachShadow({ mode: 'closed' }));
  root.render(
    <aside>
      <style>{styleText}</style>
      <header>{title}</header>
      <p>{message}</p>
      {imageUrl && <img alt="" src={imageUrl} />}
    </aside>,
  );

  setTimeout(() => {
    root.unmount();
    host.remove();
  }, NOTICE_DURATION_MS);
}
