import { useEffect, useState } from 'react';
import { subscribeToServices } from './serviceEvents';

async function readServiceState(services) {
  return {
    services,
    isOnline: await services.network.isOnline(),
    notificationsState: services.notifications.exportState(),
    lastShare: services.share.requests.at(-1),
  };
}

/** Returns the state of the services in the app's iframe, or null until the app has started. */
export function useServiceState() {
  const [serviceState, setServiceState] = useState(null);

  useEffect(
    () => subscribeToServices(services => readServiceState(services).then(setServiceState)),
    [],
  );

  return serviceState;
}
