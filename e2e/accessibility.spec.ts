import AxeBuilder from '@axe-core/playwright';
import { seedDemo } from '@server/demo/seed';
import { everyPage } from '@testing/everyPage';
import { TEST_PASSWORD } from '@testing/testSite';
import { expect, test } from './fixtures';

test.use({ siteOptions: { demo: true } });

async function seriousProblems(page) {
  await expect(page.getByRole('main').getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  return problemsOn(page);
}

async function problemsOn(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

for (const who of ['player', 'guest']) {
  test(`axe finds no serious problem on any screen, for a ${who}`, async ({ server, openApp }) => {
    test.setTimeout(600_000);
    await seedDemo(server.site);
    const sample = await server.must(null, 'POST /auth/sample');
    const page = await openApp(who === 'player' ? sample : null);
    for (const { name, path } of await everyPage((route, body) =>
      server.must(sample, route, body),
    )) {
      await page.goto(path);
      expect.soft(await seriousProblems(page), name).toEqual([]);
    }
  });
}

test('axe finds no serious problem in an open sheet', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('button', { name: /^Area/ }).click();
  await expect(page.getByRole('dialog', { name: /./ })).toBeVisible();
  expect(await problemsOn(page)).toEqual([]);
});

test('the main job works by keyboard alone', async ({ server, openApp }) => {
  await server.newGame(await server.newPlayer({ level: 'beginner' }), {
    title: 'Keyboard run',
    level: 'beginner',
  });
  const page = await openApp(null);
  const tabTo = async (control) => {
    await expect(control).toBeVisible();
    for (
      let presses = 0;
      presses < 80 && !(await control.evaluate((element) => element === document.activeElement));
      presses++
    )
      await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
  };
  const use = async (role, name, key = 'Enter') => {
    await tabTo(page.getByRole(role, { name }).last());
    await page.keyboard.press(key);
  };
  const enter = async (label, text) => {
    await tabTo(page.getByLabel(label, { exact: true }));
    await page.keyboard.type(text);
  };

  await use('button', /Keyboard run/);
  await use('button', /join/i);
  await use('tab', 'Sign up');
  await enter('Email', 'keys@example.com');
  await enter('Password', TEST_PASSWORD);
  await use('checkbox', /14 or older/, 'Space');
  await use('button', 'Create account');
  await enter('Nickname', 'keys');
  await use('radio', 'Beginner', 'Space');
  await use('button', 'Save card');
  await use('button', 'Join game');
  await expect(page.getByRole('button', { name: "You're in" })).toBeVisible();
});
