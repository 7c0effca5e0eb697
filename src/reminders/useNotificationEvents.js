import { useEffect } from 'react';
import { handleNotificationEvent } from '../actions/handleNotificationEvent';

async function handleInitialPress(services) {
  const press = await services.notifications.getInitialPress();
  if (press) {
    await handleNotificationEvent(services, { type: 'initialPress', ...press });
  }
}

/** Must run above AppProvider: iOS sends a cold-start press as an event, possibly during startup. */
export function useNotificationEvents(services) {
  useEffect(() => {
    handleInitialPress(services);
    return services.notifications.subscribe(event => handleNotificationEvent(services, event));
  }, [services]);
}
