/** A browser has no widgets and no watch. Only the screens that preview them load the snapshot. */
export function startPublishing(): () => void {
  return () => undefined;
}
