/** Answers `{}` once an action that returns nothing is done, so that every reply is JSON. */
export async function emptyAfter(action: Promise<unknown>): Promise<Record<string, never>> {
  await action;
  return {};
}
