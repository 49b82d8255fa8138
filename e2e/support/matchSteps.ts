/** Opens Match Setup with the teams "Red Tide" and "Northside". */
export async function openMatchSetup(app, parameters = {}) {
  await app.openApp(parameters);
  await app.tapControl('Set up');
  await app.typeText('Team A', 'Red Tide');
  await app.typeText('Team B', 'Northside');
}

/** Starts the match that Match Setup shows, and advances to its first horn. */
export async function startLivePoint(app) {
  await app.tapControl('Start match');
  await app.advanceTime(10_000);
}

/** Lets `delayMs` pass, which also clears the double-tap guard, and then taps a control. */
export async function tapAfterDelay(app, delayMs, name, role = 'button') {
  await app.advanceTime(delayMs);
  await app.tapControl(name, role);
}

/** Scores the live point after 45 s, skips the break and advances to the next horn. */
export async function playPoint(app, name) {
  await tapAfterDelay(app, 45_000, name);
  await tapAfterDelay(app, 1000, 'Go to 10 seconds');
  await app.advanceTime(10_000);
}

export async function selectLeagueFormat(app, name) {
  await app.tapControl('League format');
  await app.tapControl(name, 'radio');
}

export async function enableSplitDeck(app) {
  await app.tapControl('More rules');
  await app.tapControl('Split deck', 'switch');
  await app.typeText('Match 2 · A', 'Iron Wolves');
  await app.typeText('Match 2 · B', 'Static');
}
