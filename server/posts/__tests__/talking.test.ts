import { describe, expect, it } from 'vitest';
import { newComment, newPost } from '@testing/posts';
import { describeOnPostgres, siteForTests } from '@testing/vitestSite';
import { erasePosts } from '../erase';
import { setCommentHidden } from '../hide';

const server = await siteForTests();
const cast = async () => {
  const [author, one, two] = [
    await server.newPlayer(),
    await server.newPlayer(),
    await server.newPlayer(),
  ];
  return { author, one, two, id: (await newPost(server, author)).id };
};
const noticesOf = async (player) => (await server.must(player, 'GET /me/notifications')).items;
const countsOf = async (id) => {
  const { likeCount, commentCount } = await server.must(null, `GET /posts/${id}`);
  return [likeCount, commentCount];
};
const bodiesOf = async (id, query = '', viewer = null) => {
  const bodies: string[] = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await server.must(
      viewer,
      `GET /posts/${id}/comments?limit=2&cursor=${cursor}${query}`,
    );
    bodies.push(...page.items.map(({ body }) => body));
    cursor = page.nextCursor;
  }
  return bodies;
};

describe('likes', () => {
  it('count once however often they are sent, and share one notice', async () => {
    const { author, one, two, id } = await cast();
    for (const player of [one, one, two, author])
      await server.must(player, `PUT /posts/${id}/like`);
    expect(await server.must(author, `DELETE /posts/${id}/like`)).toEqual({
      likeCount: 2,
      likedByMe: false,
    });
    expect(await server.must(author, `DELETE /posts/${id}/like`)).toEqual({
      likeCount: 2,
      likedByMe: false,
    });
    expect((await server.must(one, 'GET /posts')).items).toMatchObject([
      { likeCount: 2, likedByMe: true },
    ]);
    expect(await noticesOf(author)).toMatchObject([
      { type: 'like', postId: id, actor: { id: two.id } },
    ]);
  });
});

describe('comments', () => {
  it('go one level deep, page in either order, and outlive their parent', async () => {
    const { author, one, two, id } = await cast();
    const first = await newComment(server, one, id, 'first');
    await newComment(server, two, id, 'second');
    const reply = await newComment(server, two, id, 'reply', first.id);
    expect((await server.call(two, `DELETE /comments/${first.id}`)).code).toBe('forbidden');
    expect(await noticesOf(one)).toMatchObject([
      { type: 'reply', postId: id, commentId: reply.id },
    ]);
    await server.must(one, `DELETE /comments/${first.id}`);
    expect((await newComment(server, author, id, 'deeper', reply.id)).parentId).toBe(first.id);
    expect(await bodiesOf(id)).toEqual(['second', 'reply', 'deeper']);
    expect(await bodiesOf(id, '&threaded=true')).toEqual(['reply', 'deeper', 'second']);
    expect(await countsOf(id)).toEqual([0, 3]);
  });

  it('refuse a parent from another post, and an edit by someone else', async () => {
    const { author, one, id } = await cast();
    const elsewhere = await newComment(server, one, (await newPost(server, one)).id);
    const { body } = await server.call(one, `POST /posts/${id}/comments`, {
      body: '.',
      parentId: elsewhere.id,
    });
    expect(Object.keys(body.error.fields)).toEqual(['parentId']);
    expect((await server.call(author, `PATCH /comments/${elsewhere.id}`, { body: '.' })).code).toBe(
      'forbidden',
    );
    expect(
      await server.must(one, `PATCH /comments/${elsewhere.id}`, { body: ' 수정 ' }),
    ).toMatchObject({ body: '수정', edited: true });
  });

  it('tell an author once about a reply to their own comment', async () => {
    const { author, one, id } = await cast();
    await newComment(server, one, id, 'reply', (await newComment(server, author, id)).id);
    expect(await noticesOf(author)).toMatchObject([{ type: 'reply' }]);
  });

  it('and likes of a blocked player never reach the blocker', async () => {
    const { author, one, id } = await cast();
    await server.must(author, `PUT /me/blocks/${one.id}`);
    await newComment(server, one, id, 'hello');
    await server.must(one, `PUT /posts/${id}/like`);
    expect(await noticesOf(author)).toEqual([]);
    expect([await bodiesOf(id, '', author), await bodiesOf(id)]).toEqual([[], ['hello']]);
  });

  it('leave the count while hidden, and for good when their author is erased', async () => {
    const { one, two, id } = await cast();
    const comment = await newComment(server, one, id);
    await newComment(server, two, id, 'reply', comment.id);
    await server.must(one, `PUT /posts/${id}/like`);
    const own = await newPost(server, one);
    for (const [hidden, count] of [
      [true, 1],
      [true, 1],
      [false, 2],
    ] as const) {
      await server.site.transact((tx) =>
        setCommentHidden(tx, comment.id, hidden, server.site.now()),
      );
      expect([await countsOf(id), (await bodiesOf(id)).length]).toEqual([[1, count], count]);
    }
    await server.site.transact((tx) => erasePosts(tx, one.id, server.site.now()));
    expect([await countsOf(id), await bodiesOf(id)]).toEqual([[0, 1], ['reply']]);
    expect((await server.call(null, `GET /posts/${own.id}`)).status).toBe(404);
  });
});

describeOnPostgres('counts', (postgres) => {
  it('equal the rows after simultaneous likes, comments and deletions', async () => {
    const players = await Promise.all(Array.from({ length: 12 }, () => postgres.newPlayer()));
    const [kept, doomed] = [
      await newPost(postgres, players[0]),
      await newPost(postgres, players[0]),
    ];
    const busy = async (player, index, { id }) => {
      const like = (method) => postgres.call(player, `${method} /posts/${id}/like`);
      const comment = () => postgres.call(player, `POST /posts/${id}/comments`, { body: '.' });
      const answers = await Promise.all([
        comment(),
        comment(),
        like('PUT'),
        like('PUT'),
        like('DELETE'),
      ]);
      const remove = () => postgres.call(player, `DELETE /comments/${answers[0].body.id}`);
      const last =
        id === doomed.id && index === 0
          ? postgres.call(player, `DELETE /posts/${id}`)
          : like(index % 3 ? 'PUT' : 'DELETE');
      return [...answers, ...(await Promise.all([remove(), remove(), last]))];
    };
    const answers = await Promise.all(
      players.flatMap((player, index) => [kept, doomed].map((post) => busy(player, index, post))),
    );
    expect(answers.flat().filter(({ status }) => status >= 500)).toEqual([]);

    const rowsOf = async (table) =>
      (await postgres.site.db.selectFrom(table).selectAll().execute()).length;
    expect([await rowsOf('likes'), await rowsOf('comments')]).toEqual([8, 12]);
    expect((await postgres.must(null, 'GET /posts?sort=popular')).items).toMatchObject([
      { id: kept.id, likeCount: 8, commentCount: 12 },
    ]);
  });
});
