/** Builds the `run` function of a scenario. A step is a function of the phone. */
const LAYOUT_MILLISECONDS = 500;

exports.chainSteps = function chainSteps(...steps) {
  return async (phone) => {
    for (const step of steps) await step(phone);
  };
};

exports.createPressStep = function createPressStep(...buttonNames) {
  return async (phone) => {
    for (const name of buttonNames) await phone.pressButton(name);
  };
};

exports.createWaitStep = (text) => (phone) => phone.waitForText(text);

exports.createScrollStep = (text) => (phone) => phone.scrollToText(text);

/** For rows that a virtualized list has not rendered yet. */
exports.createWheelStep = function createWheelStep(distance) {
  return async ({ page }) => {
    await page.waitForTimeout(LAYOUT_MILLISECONDS);
    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, distance);
  };
};

exports.disconnectNetwork = (phone) => phone.setConnected(false);
