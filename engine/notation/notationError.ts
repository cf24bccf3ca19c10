/** A mistake in the text notation, reported to its author. */
export class NotationError extends Error {
  override name = 'NotationError';
}
