import { expect, test } from 'vitest';
import { siteForTests } from '@testing/vitestSite';
import { seedDemo } from '../seed';

const server = await siteForTests({ demo: true });

test('the sample player has the same chats, one of them unread, however often the demo starts', async () => {
  const chatsAfterStart = async () => {
    await seedDemo(server.site);
    const sample = await server.must(null, 'POST /auth/sample');
    return (await server.must(sample, 'GET /conversations')).items;
  };
  const chats = await chatsAfterStart();
  expect(chats[0]).toMatchObject({ subjectType: 'game', unreadCount: 1 });
  expect(chats.at(-1)).toMatchObject({ subjectType: 'direct', unreadCount: 0 });
  expect(await chatsAfterStart()).toEqual(chats);
});
