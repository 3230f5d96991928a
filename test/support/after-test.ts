const cleanUps = [];

afterEach(async () => {
  while (cleanUps.length > 0) await cleanUps.pop()();
});

/** Lets a builder tidy up after itself. The last thing built is the first to go. */
export function afterTest(cleanUp) {
  cleanUps.push(cleanUp);
}
