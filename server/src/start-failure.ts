/** For a promise's `catch`: puts the setting to check in front of the cause. */
export function blame(problem: string): (cause: unknown) => never {
  return (cause) => {
    throw new Error(`${problem} (${describe(cause)})`);
  };
}

export function exitWithOneLine(error: unknown): never {
  console.error(`Cannot start: ${describe(error)}`);
  process.exit(1);
}

function describe(error: unknown): string {
  // A refused connection to a host with two addresses has no message of its own.
  if (error instanceof AggregateError) return error.errors.map(describe).join(", ");
  return error instanceof Error ? error.message : String(error);
}
