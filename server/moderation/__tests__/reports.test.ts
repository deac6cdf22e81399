import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY, SECOND } from '@core/time';
import { newChat, say } from '@testing/chat';
import { newListing } from '@testing/listings';
import { newPost } from '@testing/posts';
import { newModerator, report, strike } from '@testing/staff';
import { TEST_PASSWORD } from '@testing/testSite';
import { describeOnPostgres, siteForTests } from '@testing/vitestSite';

const server = await siteForTests();
let moderator, offender, reporter, listing;
beforeEach(async () => {
  [moderator, offender, reporter] = [
    await newModerator(server),
    await server.newPlayer(),
    await server.newPlayer(),
  ];
  listing = await newListing(server, offender);
});

const queue = async (query = '') => (await server.must(moderator, `GET /reports?${query}`)).items;
const decide = (id, decision, by = moderator) => server.call(by, `POST /reports/${id}/${decision}`);
const statusOf = async (route, caller = reporter) =>
  (await server.call(caller, `GET ${route}`)).status;
const standing = async () => (await server.must(offender, 'GET /me')).status;

describe('a report', () => {
  it('shows the moderator what was reported, even after an edit, and not who reported', async () => {
    await report(server, reporter, 'listing', listing.id, 'Fake goods');
    await server.must(offender, `PATCH /listings/${listing.id}`, { title: 'Something harmless' });
    const reports = await queue();
    expect(reports).toMatchObject([
      {
        reason: 'Fake goods',
        state: 'open',
        owner: { id: offender.id },
        content: { title: listing.title, images: listing.photos },
      },
    ]);
    expect(JSON.stringify(reports)).not.toContain(reporter.id);
  });

  it('sent again rewords the open one', async () => {
    const id = await report(server, reporter, 'listing', listing.id, 'First');
    await report(server, reporter, 'listing', listing.id, 'Second');
    expect(await queue()).toMatchObject([{ id, reason: 'Second' }]);
  });

  it('needs a reason and a target that is someone else’s', async () => {
    const send = (caller, fields) =>
      server.call(caller, 'POST /reports', {
        targetType: 'listing',
        targetId: listing.id,
        reason: 'Spam',
        ...fields,
      });
    expect(
      Object.keys(
        (await send(reporter, { reason: ' ', targetType: 'court' })).body.error.fields,
      ).sort(),
    ).toEqual(['reason', 'targetType']);
    expect((await send(reporter, { targetType: 'user', targetId: randomUUID() })).status).toBe(404);
    expect((await send(reporter, { targetType: 'game' })).status).toBe(404);
    expect((await send(offender, {})).status).toBe(403);
  });

  it('about a moderator is neither shown to them nor theirs to decide', async () => {
    const id = await report(server, reporter, 'user', moderator.id);
    expect(await queue()).toEqual([]);
    expect((await decide(id, 'dismiss')).code).toBe('forbidden');
    expect((await decide(id, 'dismiss', await newModerator(server))).status).toBe(204);
  });

  it('is paged oldest first while open, and latest decision first after', async () => {
    const ids = [];
    for (let made = 0; made < 3; made++)
      ids.push(await report(server, await server.newAccount(), 'listing', listing.id));
    const bothPages = async (state) => {
      const first = await server.must(moderator, `GET /reports?state=${state}&limit=2`);
      return [...first.items, ...(await queue(`state=${state}&cursor=${first.nextCursor}`))].map(
        ({ id }) => id,
      );
    };
    expect(await bothPages('open')).toEqual(ids);
    for (const index of [1, 2, 0]) {
      await decide(ids[index], 'dismiss');
      server.travel(SECOND);
    }
    expect(await bothPages('decided')).toEqual([ids[0], ids[2], ids[1]]);
  });
});

describe('a decision', () => {
  it('to hide closes the duplicates as one strike, records who made it, and can be undone', async () => {
    const [id, duplicate] = [
      await report(server, reporter, 'listing', listing.id),
      await report(server, moderator, 'listing', listing.id),
    ];
    await decide(id, 'hide');
    expect(await queue()).toEqual([]);
    expect(await queue('state=decided')).toMatchObject([
      {
        id,
        state: 'actioned',
        strikes: 1,
        decidedBy: { id: moderator.id, nickname: moderator.nickname },
      },
    ]);
    for (const decision of ['hide', 'dismiss', 'undo'])
      expect((await decide(duplicate, decision)).code).toBe('wrong_state');
    await expect(report(server, reporter, 'listing', listing.id)).rejects.toThrow('404');

    await decide(id, 'undo');
    expect(await queue()).toMatchObject([{ id, strikes: 0, decidedBy: null }, { id: duplicate }]);
    expect((await decide(id, 'undo')).code).toBe('wrong_state');
  });

  it('to dismiss leaves the thing up, and cannot be reopened into a second strike for it', async () => {
    const dismissed = await report(server, reporter, 'listing', listing.id);
    await decide(dismissed, 'dismiss');
    expect(await statusOf(`/listings/${listing.id}`)).toBe(200);
    await decide(await report(server, reporter, 'listing', listing.id), 'hide');
    expect((await decide(dismissed, 'undo')).code).toBe('wrong_state');
  });

  it('counts against an owner who has since deleted the thing', async () => {
    const id = await report(server, reporter, 'listing', listing.id);
    await server.must(offender, `DELETE /listings/${listing.id}`);
    await decide(id, 'hide');
    expect(await queue('state=decided')).toMatchObject([{ strikes: 1 }]);
  });

  /** Each makes a target, and says whether the reporter can see it. */
  const TARGETS = {
    user: async () => [
      offender.id,
      async () =>
        (await statusOf(`/players/${offender.id}`)) === 200 ||
        (await statusOf(`/listings/${listing.id}`)) === 200,
    ],
    listing: async () => [
      listing.id,
      async () => (await statusOf(`/listings/${listing.id}`)) === 200,
    ],
    async game() {
      const { id } = await server.newGame(offender);
      return [id, async () => (await statusOf(`/games/${id}`)) === 200];
    },
    async post() {
      const { id } = await newPost(server, offender);
      return [id, async () => (await statusOf(`/posts/${id}`)) === 200];
    },
    async comment() {
      const thread = `/posts/${(await newPost(server, reporter)).id}/comments`;
      const { id, body } = await server.must(offender, `POST ${thread}`, {
        body: 'Offending words',
      });
      return [
        id,
        async () => JSON.stringify(await server.must(reporter, `GET ${thread}`)).includes(body),
      ];
    },
    async message() {
      const { id, conversationId, body } = await say(
        server,
        offender,
        await newChat(server, offender, reporter),
        'Offending words',
      );
      await expect(report(server, moderator, 'message', id)).rejects.toThrow('404');
      return [
        id,
        async () =>
          JSON.stringify(
            await server.must(reporter, `GET /conversations/${conversationId}/messages`),
          ).includes(body),
      ];
    },
  };

  it.each(Object.keys(TARGETS))('hides a %s from others until it is undone', async (targetType) => {
    const [targetId, isSeen] = await TARGETS[targetType]();
    const id = await report(server, reporter, targetType, targetId);
    await decide(id, 'hide');
    expect(await isSeen()).toBe(false);
    await decide(id, 'undo');
    expect(await isSeen()).toBe(true);
  });
});

describe('the third strike', () => {
  it('suspends, ends their upcoming games, and is lifted by an undo', async () => {
    const hosted = await server.newGame(offender);
    const joined = await server.newGame(reporter, { startAt: server.fromNow(3 * DAY) });
    await server.must(offender, `POST /games/${joined.id}/join`);
    const first = await strike(server, moderator, offender);
    await strike(server, moderator, offender);
    expect(await standing()).toBe('active');

    await strike(server, moderator, offender);
    expect(await standing()).toBe('suspended');
    expect(
      (
        await server.call(null, 'POST /auth/login', {
          email: offender.email,
          password: TEST_PASSWORD,
        })
      ).status,
    ).toBe(200);
    expect((await server.must(reporter, `GET /games/${hosted.id}`)).status).toBe('cancelled');
    expect((await server.must(reporter, `GET /games/${joined.id}`)).joinedCount).toBe(1);

    await decide(first, 'undo');
    expect(await standing()).toBe('active');
    expect((await server.call(offender, `POST /games/${joined.id}/join`)).status).toBe(200);
  });
});

describeOnPostgres('three reports hidden twice each, all at once', (server) => {
  it('are decided once each, and suspend', async () => {
    const [moderator, offender] = [await newModerator(server), await server.newPlayer()];
    const ids = [];
    for (let made = 0; made < 3; made++)
      ids.push(await report(server, moderator, 'listing', (await newListing(server, offender)).id));
    const answers = await Promise.all(
      [...ids, ...ids].map((id) => server.call(moderator, `POST /reports/${id}/hide`)),
    );
    expect(answers.map(({ status }) => status).sort((a, b) => a - b)).toEqual([
      204, 204, 204, 409, 409, 409,
    ]);
    expect((await server.must(offender, 'GET /me')).status).toBe('suspended');
  });
});
