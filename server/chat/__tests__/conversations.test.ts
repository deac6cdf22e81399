import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { newChat, say } from '@testing/chat';
import { newListing } from '@testing/listings';
import { siteForTests } from '@testing/vitestSite';
import { eraseChat } from '../erase';
import { setMessageHidden } from '../messages';

const server = await siteForTests();
const pair = async () => [await server.newPlayer(), await server.newPlayer()] as const;
const listOf = async (player) => (await server.must(player, 'GET /conversations')).items;
const bodiesOf = ({ items }) => items.map(({ body }) => body);

async function allPages(player, path) {
  const items: any[] = [];
  let cursor = '';
  do {
    const page = await server.must(player, `GET ${path}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { items };
}

describe('opening a conversation', () => {
  it('makes one per pair and subject, whoever asks', async () => {
    const [buyer, seller] = await pair();
    const about = { subjectType: 'listing', subjectId: (await newListing(server, seller)).id };
    const first = await server.call(buyer, 'POST /conversations', { userId: seller.id, ...about });
    const again = await server.call(seller, 'POST /conversations', { userId: buyer.id, ...about });
    expect([first.status, again.status]).toEqual([201, 200]);
    expect(first.body).toMatchObject({
      ...about,
      id: again.body.id,
      participantIds: [buyer.id, seller.id].sort(),
      subject: { title: 'Court shoes', priceKrw: 35_000 },
      other: { nickname: seller.nickname },
    });
    const direct = await newChat(server, buyer, seller);
    expect(direct).not.toBe(first.body.id);
    expect(await newChat(server, seller, buyer)).toBe(direct);
  });

  it('refuses oneself, a stranger’s subject, a missing one and an account with no card', async () => {
    const [one, other] = await pair();
    const foreign = await newListing(server, await server.newPlayer());
    const cardless = await server.newAccount();
    const ask = (userId, subjectType = 'direct', subjectId?, caller: any = one) =>
      server.call(caller, 'POST /conversations', { userId, subjectType, subjectId });
    expect((await ask(one.id)).body.error.fields).toHaveProperty('userId');
    expect((await ask(other.id, 'game')).body.error.fields).toHaveProperty('subjectId');
    expect((await ask(other.id, 'listing', foreign.id)).body.error.fields).toHaveProperty(
      'subjectId',
    );
    expect((await ask(other.id, 'game', randomUUID())).code).toBe('not_found');
    expect((await ask(cardless.id)).code).toBe('not_found');
    expect((await ask(one.id, 'direct', undefined, cardless)).code).toBe('card_required');
    expect(await listOf(one)).toEqual([]);
  });

  it('shows to the other player from the first message, and to nobody else at all', async () => {
    const [one, other] = await pair();
    const id = await newChat(server, one, other);
    expect(await listOf(one)).toMatchObject([{ id, lastMessage: null }]);
    expect(await listOf(other)).toEqual([]);
    await say(server, one, id, 'Hello');
    expect(await listOf(other)).toMatchObject([{ unreadCount: 1, lastMessage: { body: 'Hello' } }]);

    const stranger = await server.newPlayer();
    for (const route of [
      'GET /conversations/ID',
      'GET /conversations/ID/messages',
      'POST /conversations/ID/read',
    ])
      expect((await server.call(stranger, route.replace('ID', id))).status).toBe(404);
  });

  it('outlives its subject', async () => {
    const [buyer, seller] = await pair();
    const about = { subjectType: 'listing', subjectId: (await newListing(server, seller)).id };
    const id = await newChat(server, buyer, seller, about);
    await server.must(seller, `DELETE /listings/${about.subjectId}`);
    await say(server, buyer, id, 'Gone?');
    expect(await listOf(seller)).toMatchObject([{ id, ...about, subject: null }]);
    expect(await newChat(server, buyer, seller, about)).toBe(id);
  });
});

describe('reading', () => {
  it('pages conversations by their last message', async () => {
    const me = await server.newPlayer();
    const ids: string[] = [];
    while (ids.length < 5) ids.push(await newChat(server, me, await server.newPlayer()));
    server.travel(1000);
    await say(server, me, ids[1]!, 'Up');
    const { items } = await allPages(me, '/conversations?limit=2');
    expect(items.map(({ id }) => id)).toEqual([1, 4, 3, 2, 0].map((index) => ids[index]));
  });

  it('pages messages newest first, and oldest first after one', async () => {
    const [one, other] = await pair();
    const id = await newChat(server, one, other);
    const first = await say(server, one, id, '1');
    for (const body of '23456') await say(server, other, id, body);
    const path = `/conversations/${id}/messages?limit=2`;
    expect(bodiesOf(await allPages(one, path)).join('')).toBe('654321');
    expect(bodiesOf(await allPages(one, `${path}&after=${first.id}`)).join('')).toBe('23456');
    for (const bad of [`after=${randomUUID()}`, 'after=1', 'cursor=x'])
      expect((await server.call(one, `GET ${path}&${bad}`)).status).toBe(400);
  });

  it('reads up to the message that was seen, and never backwards', async () => {
    const [one, other] = await pair();
    const id = await newChat(server, one, other);
    const [first, second] = [await say(server, one, id, '1'), await say(server, one, id, '2')];
    await say(server, one, id, '3');
    const unreadAfter = async (upTo?) => {
      await server.must(other, `POST /conversations/${id}/read`, { upTo });
      return (await listOf(other))[0].unreadCount;
    };
    expect([
      await unreadAfter(second.id),
      await unreadAfter(first.id),
      await unreadAfter(),
    ]).toEqual([1, 1, 0]);
  });
});

describe('hiding and erasing', () => {
  it('takes a hidden message out of the list, the preview and the count, and can put it back', async () => {
    const [one, other] = await pair();
    const id = await newChat(server, one, other);
    await say(server, one, id, 'Fine');
    const rude = await say(server, one, id, 'Rude');
    const seenWhen = async (hidden) => {
      await server.site.transact((tx) => setMessageHidden(tx, rude.id, hidden));
      const [{ lastMessage, unreadCount }] = await listOf(other);
      const page = await server.must(other, `GET /conversations/${id}/messages`);
      return [bodiesOf(page), lastMessage.body, unreadCount];
    };
    expect(await seenWhen(true)).toEqual([['Fine'], 'Fine', 1]);
    await server.must(other, `GET /conversations/${id}/messages?after=${rude.id}`);
    expect(await seenWhen(false)).toEqual([['Rude', 'Fine'], 'Rude', 2]);
  });

  it('hides a deleted player’s chats at once, and erases only those', async () => {
    const [leaver, other] = await pair();
    const gone = await newChat(server, leaver, other);
    const kept = await newChat(server, other, await server.newPlayer());
    await say(server, leaver, gone, 'Bye');
    await say(server, other, kept, 'Hi');
    await server.must(leaver, 'DELETE /me', { nickname: leaver.nickname });
    expect(await listOf(other)).toMatchObject([{ id: kept }]);
    await expect(say(server, other, gone, 'Wait')).rejects.toMatchObject({ code: 'not_found' });

    await server.site.transact((tx) => eraseChat(tx, leaver.id));
    expect(await server.site.db.selectFrom('messages').select('body').execute()).toEqual([
      { body: 'Hi' },
    ]);
  });
});
