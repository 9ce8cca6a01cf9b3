/**
 * Points the app at a test's own servers: `overrideSettings({ apiUrl })`. Babel reads an import at
 * each use, so modules that are already loaded see the change.
 */
export function overrideSettings(values) {
  Object.assign(require('../settings'), values);
}
