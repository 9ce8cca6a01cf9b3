/** The demo cannot start, for a reason that its user can put right. */
export class StartRefused extends Error {
  name = 'StartRefused';
}
