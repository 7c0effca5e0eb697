/**
 * The HTTPS address of the directory that holds manifest.json, such as
 * 'https://content.example.org/understory'. With null, the app makes no network request.
 */
export const CONTENT_STORE_URL = null;
