import { plainImage } from '@testing/photos';
import { TEST_PASSWORD } from '@testing/testSite';
import { expect, test } from './fixtures';
import { button } from './gameHelpers';

const card = (page) => page.getByRole('img', { name: /overall \d+/ });
const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('Acceptance check 1: Card setup', async ({ openApp }) => {
  const page = await openApp(null, '/sign-in');
  await openTab(page, 'Sign up');
  await page.getByLabel('Email').fill('new@example.com');
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('checkbox').click();
  await button(page, 'Create account').click();

  await page.getByRole('textbox', { name: 'Nickname' }).fill('농구왕');
  await openTab(page, 'Skills');
  await expect(page.getByRole('slider')).toHaveCount(7);
  for (const slider of await page.getByRole('slider').all()) await slider.fill('7');
  await expect(card(page)).toHaveAccessibleName(/overall 70/);
  await button(page, 'Save card').click();

  await expect(page).toHaveURL('/');
  await expect(page.getByRole('tab', { name: 'Games' })).toHaveAttribute('aria-selected', 'true');
  await openTab(page, 'My card');
  await expect(card(page)).toHaveAccessibleName(/^농구왕, .*overall 70/);
  await expect(card(page).getByText('70', { exact: true })).toBeVisible();
});

test('a taken nickname shows while typing, and a refused save keeps everything', async ({
  server,
  openApp,
}) => {
  await server.newPlayer({ nickname: 'Hooper' });
  const page = await openApp(await server.newAccount(), '/card-builder');
  const nickname = page.getByRole('textbox', { name: 'Nickname' });
  await nickname.fill('hooper');
  await expect(page.getByRole('alert')).toContainText('taken');
  await openTab(page, 'Skills');
  await page.getByRole('slider', { name: 'Speed' }).fill('9');
  await button(page, 'Save card').click();

  await expect(page.getByRole('alert')).toContainText('taken');
  await expect(nickname).toHaveValue('hooper');
  await expect(card(page)).toHaveAccessibleName(/Speed 9/);
  await nickname.fill('hooper2');
  await expect(page.getByText('That nickname is free.')).toBeVisible();
});

test('a sixteenth Hangul syllable completes while it is being composed', async ({
  server,
  openApp,
}) => {
  const account = await server.newAccount();
  const page = await openApp(account, '/card-builder');
  await page.getByRole('textbox', { name: 'Nickname' }).fill('가'.repeat(15));
  const devtools = await page.context().newCDPSession(page);
  for (const text of ['ㅍ', '푸', '풋']) {
    await devtools.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  }
  await button(page, 'Save card').click();
  await expect(page).toHaveURL('/');
  expect((await server.must(account, 'GET /me')).nickname).toBe(`${'가'.repeat(15)}풋`);
});

test('a half-built card survives closing the app', async ({ server, openApp }) => {
  const page = await openApp(await server.newAccount(), '/card-builder');
  await page.getByRole('textbox', { name: 'Nickname' }).fill('halfway');
  await page.getByRole('combobox', { name: 'Position' }).selectOption('C');
  await openTab(page, 'Skills');
  const defense = page.getByRole('slider', { name: 'Defense' });
  await defense.press('End');
  await defense.press('ArrowLeft');
  await expect(defense).toHaveAttribute('aria-valuetext', /^9\. I take their best scorer/);
  await openTab(page, 'Look');
  await page.getByRole('radio', { name: 'Ponytail' }).click();

  await page.reload();
  await expect(card(page)).toHaveAccessibleName(/^halfway, Intermediate C .*Defense 9/);
  await openTab(page, 'Look');
  await expect(page.getByRole('radio', { name: 'Ponytail' })).toBeChecked();
});

test('five answers fill in the sliders, and the level changes only if the player agrees', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.newAccount(), '/card-builder');
  await openTab(page, 'Skills');
  await button(page, 'Help me rate myself').click();
  const answers = [
    'I am just starting',
    '2 or 3',
    'I often lose the ball',
    'On the bench already',
    'I am not always sure',
  ];
  for (const answer of answers) await button(page, answer).click();
  await button(page, 'See my sliders').click();
  await expect(button(page, 'See my sliders')).toBeHidden();

  await expect(page.getByRole('slider', { name: 'Mid-range shooting' })).toHaveValue('4');
  await expect(card(page)).toHaveAccessibleName(/Intermediate/);
  const nudge = page.getByRole('status').filter({ hasText: 'more usual at Beginner' });
  await button(nudge, 'Use Beginner').click();
  await expect(card(page)).toHaveAccessibleName(/Beginner/);
  await expect(nudge).toBeHidden();
});

test('a bad image is refused and nothing is lost, and a good one goes on the card', async ({
  server,
  openApp,
}) => {
  const account = await server.newAccount();
  const page = await openApp(account, '/card-builder');
  const choose = async (buffer) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add a photo').click();
    await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  };
  await page.getByRole('textbox', { name: 'Nickname' }).fill('pictured');
  await openTab(page, 'Look');
  await choose(Buffer.from('not an image'));
  await expect(page.getByRole('alert')).toContainText(/cannot be read/);

  await choose(await plainImage(900, 1200).jpeg().toBuffer());
  await expect(card(page).locator('img')).toBeVisible();
  await button(page, 'Save card').click();
  await expect(page).toHaveURL('/');
  expect(await server.must(null, `GET /players/${account.id}`)).toMatchObject({
    nickname: 'pictured',
    photoUrl: expect.stringMatching(/^\/uploads\//),
  });
});
