import { chooseOrganization, openCatalog } from './editorArea';
import { pressButton, pressTab } from './renderApp';
import { createUniqueName, server } from './server';

export const buildCsvFile = (...lines) => ({ name: 'stores.csv', content: lines.join('\n') });

/** Opens the import screen with `resource` and a new organization chosen. */
export async function openImport(resource = 'branches') {
  const organization = await server.createOrganization({ name: createUniqueName('Ember') });
  const { editor, services } = await openCatalog();
  await pressButton('Import a spreadsheet');
  await pressTab(new RegExp(resource, 'i'));
  await chooseOrganization(organization.name);
  return {
    editor,
    services,
    organization,
    listRows: () => server.listRows(resource, { orgId: organization.id }),
    chooseFile(file, buttonName = 'Choose a file') {
      services.filePicker.queueFile(file);
      return pressButton(buttonName);
    },
  };
}
