export function assertString(name, value) {
  if (typeof value !== 'string') {
    throw new TypeError(`${name} must be a string, received ${typeof value}`);
  }
}
