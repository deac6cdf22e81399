import { describe, expect, it } from 'vitest';
import { MAX_MESSAGE_LENGTH } from '@core/chat/schemas';
import { publish } from '@server/platform/events';
import { RATES } from '@server/platform/rateLimits';
import { newChat } from '@testing/chat';
import { TestSocket } from '@testing/testSocket';
import { describeOnPostgres, siteForTests } from '@testing/vitestSite';

async function talk(server, origin) {
  const [ann, bo] = [await server.newPlayer(), await server.newPlayer()];
  const conversationId = await newChat(server, ann, bo);
  const connect = async (player) => {
    const client = await TestSocket.open(origin, player.accessToken);
    await client.next('badge.count');
    const say = (body, clientId?) =>
      client.send('message.send', { conversationId, body, clientId });
    return Object.assign(client, { say });
  };
  const path = `/conversations/${conversationId}`;
  return { ann, bo, path, connect, annSocket: await connect(ann), boSocket: await connect(bo) };
}

describe('sending', async () => {
  const server = await siteForTests();
  const origin = await server.listen();

  it('reaches both players as tidy text, and raises the reader’s badge until they read it', async () => {
    const { ann, bo, path, annSocket, boSocket } = await talk(server, origin);
    annSocket.say(' <b>안녕하세요</b> '.normalize('NFD'), 'local-1');
    const echo = await annSocket.next('message.new');
    expect(echo).toMatchObject({
      senderId: ann.id,
      body: '<b>안녕하세요</b>',
      clientId: 'local-1',
    });
    expect(await boSocket.next('message.new')).toEqual(echo);
    expect(await boSocket.next('badge.count')).toEqual({ messages: 1, notifications: 0 });
    expect((await server.must(bo, `GET ${path}/messages`)).items).toEqual([echo]);
    await server.must(bo, `POST ${path}/read`);
    expect((await boSocket.next('badge.count')).messages).toBe(0);
  });

  it('stores a repeated local id once, and confirms it again to the sender alone', async () => {
    const { annSocket, boSocket } = await talk(server, origin);
    annSocket.say('Once', 'same');
    annSocket.say('Once', 'same');
    expect(await annSocket.next('message.new')).toEqual(await annSocket.next('message.new'));
    boSocket.say('Mine', 'same');
    const heard = [await boSocket.next('message.new'), await boSocket.next('message.new')];
    expect(heard.map(({ body }) => body)).toEqual(['Once', 'Mine']);
  });

  it('takes 2,000 characters as a person counts them, and refuses with the local id', async () => {
    const { annSocket } = await talk(server, origin);
    const longest = '👨‍👩‍👧‍👦'.repeat(MAX_MESSAGE_LENGTH);
    annSocket.say(longest);
    expect((await annSocket.next('message.new')).body).toBe(longest);
    for (const body of [`${longest}가`, '  ', 'a\0b', 5]) {
      annSocket.say(body, 'bad');
      expect(await annSocket.next('error')).toMatchObject({
        code: 'invalid',
        clientId: 'bad',
        fields: { body: expect.any(String) },
      });
    }
  });

  it('lets nothing through a block, either way, and hides the chat from the blocker', async () => {
    const { ann, bo, annSocket, boSocket } = await talk(server, origin);
    annSocket.say('Before');
    await boSocket.next('message.new');
    await boSocket.next('badge.count', ({ messages }) => messages === 1);
    await server.must(bo, `PUT /me/blocks/${ann.id}`);
    expect((await boSocket.next('badge.count')).messages).toBe(0);

    for (const socket of [annSocket, boSocket]) {
      socket.say('After');
      expect((await socket.next('error')).code).toBe('blocked');
    }
    const reopened = await server.call(ann, 'POST /conversations', {
      userId: bo.id,
      subjectType: 'direct',
    });
    expect(reopened.code).toBe('blocked');
    expect((await server.must(bo, 'GET /conversations')).items).toEqual([]);
    expect(boSocket.frames).toEqual([]);

    await server.must(bo, `DELETE /me/blocks/${ann.id}`);
    expect((await boSocket.next('badge.count')).messages).toBe(1);
  });

  it('makes an open socket read-only on suspension', async () => {
    const { ann, path, annSocket, boSocket } = await talk(server, origin);
    await server.site.transact(async (tx) => {
      await tx.updateTable('users').set({ status: 'suspended' }).where('id', '=', ann.id).execute();
      await publish(tx, { type: 'account', userIds: [ann.id] });
    });
    await annSocket.next('account.updated');
    annSocket.say('Hello?');
    expect((await annSocket.next('error')).code).toBe('suspended');
    boSocket.say('Still here');
    expect((await annSocket.next('message.new')).body).toBe('Still here');
    await server.must(ann, `POST ${path}/read`);
  });

  it('stops counting a deleted player’s messages on the other’s open socket', async () => {
    const { ann, annSocket, boSocket } = await talk(server, origin);
    annSocket.say('Bye');
    expect((await boSocket.next('badge.count')).messages).toBe(1);
    await server.must(ann, 'DELETE /me', { nickname: ann.nickname });
    expect((await boSocket.next('badge.count')).messages).toBe(0);
  });

  it('delivers nothing from a player whom a moderator has hidden', async () => {
    const { ann, annSocket } = await talk(server, origin);
    await server.site.db
      .updateTable('users')
      .set({ hidden: true })
      .where('id', '=', ann.id)
      .execute();
    annSocket.say('Still here');
    expect((await annSocket.next('error')).code).toBe('forbidden');
  });

  it('refuses an outsider, and a flood', async () => {
    const { annSocket, connect } = await talk(server, origin);
    const outsider = await connect(await server.newPlayer());
    outsider.say('Let me in');
    expect((await outsider.next('error')).code).toBe('not_found');
    for (let count = 0; count <= RATES.messages.most; count++) annSocket.say('Hi', String(count));
    expect(await annSocket.next('error')).toMatchObject({
      code: 'rate_limited',
      clientId: String(RATES.messages.most),
    });
  });
});

describeOnPostgres('concurrent sends', (server) => {
  it('keep one order for sockets, the list and a reader who catches up, with exact counts', async () => {
    const { ann, bo, path, connect, annSocket, boSocket } = await talk(
      server,
      await server.listen(),
    );
    annSocket.say('start');
    const caughtUp = [await boSocket.next('message.new')];
    const senders = [
      annSocket,
      await connect(ann),
      await connect(ann),
      boSocket,
      await connect(bo),
    ];
    const EACH = 60;
    // The first two sockets send the same messages, as a retry on a new connection would.
    for (let turn = 0; turn < EACH; turn++) {
      for (const [index, sender] of senders.entries()) {
        const label = `${Math.max(index, 1)}:${turn}`;
        sender.say(label, label);
      }
    }

    let sending = true;
    void Promise.all(senders.map((sender) => sender.settle())).then(() => (sending = false));
    let readTo = caughtUp[0]!;
    for (let more = true; more;) {
      more = sending;
      const page = await server.must(
        bo,
        `GET ${path}/messages?limit=100&after=${caughtUp.at(-1)!.id}`,
      );
      caughtUp.push(...page.items);
      more ||= page.nextCursor !== null;
      if (caughtUp.length > 2 * EACH) continue;
      readTo = caughtUp.at(-1)!;
      await server.must(bo, `POST ${path}/read`, { upTo: readTo.id });
    }

    expect(caughtUp).toHaveLength(1 + 4 * EACH);
    for (const message of caughtUp.slice(1))
      expect(await boSocket.next('message.new')).toEqual(message);
    for (const sender of '1234') {
      const turns = caughtUp.flatMap(({ body }) =>
        body[0] === sender ? Number(body.slice(2)) : [],
      );
      expect(turns).toEqual([...Array(EACH).keys()]);
    }
    const unread = caughtUp.filter(({ seq, senderId }) => seq > readTo.seq && senderId === ann.id);
    expect((await server.must(bo, `GET ${path}`)).unreadCount).toBe(unread.length);
  });
});
