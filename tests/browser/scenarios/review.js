const { createScenarioBuilder, LONG_TITLE, openCatalog } = require('../editorSteps');

async function openReview(phone) {
  await openCatalog(phone);
  await phone.pressButton(/ to review|^Review list/);
}

/** Edits this phone's review responses, because all editors share one list. */
function editReviewPages({ page }, editPage) {
  return page.route('**/editor/review*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editPage(await response.json()) });
  });
}

const buildScenario = createScenarioBuilder('review');

module.exports = [
  ...['All', 'Suggestions', 'Unchecked'].map((filterLabel) =>
    buildScenario(filterLabel.toLowerCase(), async (phone) => {
      await openReview(phone);
      await phone.pressControl('radio', new RegExp(`^${filterLabel}`));
      await phone.waitForText(/^(Resolve|Still right)$/);
    }),
  ),
  buildScenario('long-title', async (phone) => {
    const lengthenTitle = (item) =>
      item.privilege ? { ...item, privilege: { ...item.privilege, title: LONG_TITLE } } : item;
    await editReviewPages(phone, (page) => ({ ...page, items: page.items.map(lengthenTitle) }));
    await openReview(phone);
    await phone.waitForText(LONG_TITLE);
  }),
  buildScenario('empty', async (phone) => {
    await editReviewPages(phone, (page) => ({ ...page, items: [], suggestionCount: 0 }));
    await openReview(phone);
    await phone.pressControl('radio', /^Suggestions/);
    await phone.waitForText('No open suggestions');
  }),
  buildScenario(
    'loading',
    async (phone) => {
      await openReview(phone);
      await phone.pressControl('radio', /^Reports/);
    },
    { pendingPath: '/editor/review?type' },
  ),
  buildScenario(
    'error',
    async (phone) => {
      await openReview(phone);
      await phone.waitForText('Retry');
    },
    { failingPath: '/editor/review' },
  ),
  buildScenario('offline', async (phone) => {
    await openReview(phone);
    await phone.waitForText('Resolve');
    await phone.setConnected(false);
    await phone.pressButton(/^Resolve:/);
    await phone.waitForText('Not saved');
  }),
];
