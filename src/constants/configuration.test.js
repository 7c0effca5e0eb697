import { CONTENT_STORE_URL } from './configuration';

// Release builds block cleartext HTTP, and a failed refresh shows nothing.
test('the content store address is null or an HTTPS URL without a query', () => {
  expect(String(CONTENT_STORE_URL)).toMatch(/^(null|https:\/\/[^\s?#]+)$/);
});
