/** An outside service gave no usable answer, so a write that was sent to it may have happened. */
export class ProviderUnavailable extends Error {
  name = 'ProviderUnavailable';
}
