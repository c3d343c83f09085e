import { WEDDING_SCENARIO } from '../dev/testing/testScenarios';
import { expect, test } from './support/app';

test('acceptance 2: a blank name blocks Save', async ({ app }) => {
  await app.open({ scenario: 'empty' });
  await app.openTab('Clients');
  await app.tap('Add client', 'New client', 'Save');
  await expect(app.getText('Name required')).toBeVisible();
});

test('acceptance 3: importing a contact creates a client with its phone and e-mail', async ({
  app,
}) => {
  await app.open({
    scenario: {
      contacts: [
        { id: 'a1', name: 'Robin Vale', phones: ['5035550142'], emails: ['robin@example.com'] },
      ],
    },
  });
  await app.openTab('Clients');
  await app.tap('Add client', 'Import from contacts', /^Robin Vale/, 'Save');
  await expect(app.getControl('Phone, (503) 555-0142')).toBeVisible();
  await expect(app.getControl('E-mail, robin@example.com')).toBeVisible();
});

test("acceptance 10: a session's location opens a maps search", async ({ app }) => {
  await app.open({ scenario: WEDDING_SCENARIO });
  await app.openTab('Sessions');
  await app.tap(/^Maya & Daniel/, 'Location, Willow Barn');
  await expect.poll(() => app.getOpenedUrls()).toEqual(['https://maps.apple.com/?q=Willow%20Barn']);
});

test('the jump index scrolls to a letter', async ({ app }) => {
  await app.open();
  await app.openTab('Clients');
  await app.getControl('Jump to letter', 'slider').getByText('T').click({ force: true });
  await expect(app.getControl(/^Tessa Quinn/)).toBeInViewport();
});
