import vm from 'node:vm';

// Jest gives each test file a copy of `process`. Only the real one makes V8 reload the time zone.
const hostEnvironment = vm.runInThisContext('process.env');

/** Runs the tests of the enclosing describe block in the IANA time zone `timeZone`. */
export function setUpTimeZone(timeZone) {
  let originalTimeZone;

  beforeAll(() => {
    originalTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    hostEnvironment.TZ = timeZone;
  });

  afterAll(() => {
    hostEnvironment.TZ = originalTimeZone;
  });
}
