import { NotificationList } from './NotificationList';
import { readPreviewOptions, reloadWithQueryParameter } from './queryParameters';
import { publishServices } from './serviceEvents';

const FIXTURE_LABELS = { empty: 'Empty', typical: 'Typical', large: 'Large' };

function Checkbox({ label, isChecked, onChange }) {
  return (
    <label>
      {label}
      <input
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
        type="checkbox"
      />
    </label>
  );
}

export function ControlPanel({ services, isOnline, notificationsState, lastShare }) {
  const { permission, pendingTriggers, deliveredTriggers } = notificationsState;

  function handleOfflineChange(isOffline) {
    services.network.setOnline(!isOffline);
    publishServices(services);
  }

  function handlePermissionChange(isDenied) {
    services.notifications.setPermission(isDenied ? 'denied' : 'granted');
  }

  return (
    <>
      <section>
        <h2>Sample records</h2>
        <p>Replaces everything stored in this browser.</p>
        <div className="button-row">
          {Object.entries(FIXTURE_LABELS).map(([name, label]) => (
            <button key={name} onClick={() => reloadWithQueryParameter('fixture', name)}>
              {label}
            </button>
          ))}
        </div>
      </section>
      <section>
        <h2>Device</h2>
        <Checkbox isChecked={!isOnline} label="Offline" onChange={handleOfflineChange} />
        <Checkbox
          isChecked={permission === 'denied'}
          label="Notifications denied"
          onChange={handlePermissionChange}
        />
        <Checkbox
          isChecked={readPreviewOptions().fontScale > 1}
          label="Large text"
          onChange={isLarge => reloadWithQueryParameter('fontScale', isLarge ? 2 : 1)}
        />
      </section>
      <section>
        <h2>Notifications</h2>
        <p>
          {pendingTriggers.length} pending, {deliveredTriggers.length} delivered
        </p>
        <NotificationList
          actionLabel="Open"
          onAction={services.notifications.press}
          triggers={deliveredTriggers}
        />
        <NotificationList
          actionLabel="Deliver"
          onAction={services.notifications.deliver}
          triggers={pendingTriggers}
        />
      </section>
      <section>
        <h2>Last share</h2>
        <p>{lastShare ? lastShare.message : 'Nothing shared yet.'}</p>
        {lastShare?.url && <img alt="Last shared image" src={lastShare.url} />}
      </section>
    </>
  );
}
