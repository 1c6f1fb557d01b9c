/** What the scenarios of the editor area share. */

exports.LONG_TITLE =
  'Complimentary airport lounge visits for you and one guest on international trips';

/** Returns a function that builds the demo editor's scenario `<prefix>-<name>`. */
exports.createScenarioBuilder = (prefix) => (name, run, options) => ({
  name: `${prefix}-${name}`,
  login: 'editor@example.com',
  run,
  ...options,
});

exports.openCatalog = async function openCatalog(phone) {
  await phone.pressButton('Settings');
  await phone.pressButton('Catalog editor');
};
