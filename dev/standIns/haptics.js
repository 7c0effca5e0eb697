const KINDS = ['selection', 'impact', 'success', 'warning'];

export function createHaptics() {
  const events = [];

  return {
    events,

    trigger(kind) {
      if (!KINDS.includes(kind)) {
        throw new RangeError(`kind must be one of ${KINDS.join(', ')}, received ${kind}`);
      }
      events.push(kind);
    },
  };
}
