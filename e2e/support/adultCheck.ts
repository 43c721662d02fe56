const SUM_PATTERN = /^(\d+) × (\d+) \+ (\d+)$/;

/** Presses the hold button and leaves the mouse down. */
export async function pressHoldButton(app) {
  await app.getControl('Hold for 3 seconds').hover();
  await app.page.mouse.down();
}

/** Holds the button for the real 3 seconds, until the keypad replaces it. */
export async function completeHold(app) {
  await pressHoldButton(app);
  await app.getText('Now type the answer.').waitFor();
  await app.page.mouse.up();
}

export async function passAdultCheck(app) {
  await completeHold(app);
  const expression = await app.getText(SUM_PATTERN).textContent();
  const [multiplicand, multiplier, addend] = expression.match(SUM_PATTERN).slice(1).map(Number);
  await app.enterCode(String(multiplicand * multiplier + addend));
}
