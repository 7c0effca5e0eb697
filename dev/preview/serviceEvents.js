const EVENT_TYPE = 'serviceschange';

// On a desktop the app runs in an iframe and the control panel in its parent window.
export function publishServices(services) {
  window.parent.dispatchEvent(new CustomEvent(EVENT_TYPE, { detail: services }));
}

export function subscribeToServices(listener) {
  function handleEvent(event) {
    listener(event.detail);
  }

  window.addEventListener(EVENT_TYPE, handleEvent);
  return () => window.removeEventListener(EVENT_TYPE, handleEvent);
}
