/** Lets React commit a busy state before synchronous work blocks the JavaScript thread. */
export function waitForRender() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
