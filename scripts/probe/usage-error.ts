/** A mistake in the command, in words for whoever typed it. */
export class UsageError extends Error {}
