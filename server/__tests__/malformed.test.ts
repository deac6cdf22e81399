/** Seeded nonsense for every route in the OpenAPI page and for the socket, against a process with capped memory. */
import { once } from 'node:events';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import WebSocket from 'ws';
import { BUILT_COMMAND } from '@testing/command';
import { serve, siteSettings } from '@testing/vitestProcesses';

const REQUESTS = 10_000;
const FRAMES = 1_000;
const SEED = 20270106;

const nonsense = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '_',
    '\\',
    "'; drop table users; --",
    '${x}',
    '<script>',
    '가'.repeat(6000),
    '🏀'.repeat(61),
    '\u0301'.repeat(500),
    '1 0',
    '1e400',
    'NaN',
    '-0',
    '9'.repeat(30),
    '0000-00-00T00:00:00Z',
    '2999-12-31T23:59:59+23:59',
    '+275760-09-13T00:00:00Z',
    'Asia/Nowhere',
    -1,
    0,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
    1e-320,
    -90,
    90,
    180,
    null,
    true,
    [],
    [[]],
    [null],
    {},
    { constructor: 1 },
    { toString: null },
    { length: 1e9 },
  ),
  // What a cursor looks like from outside.
  fc
    .jsonValue({ maxDepth: 1 })
    .map((value) => Buffer.from(JSON.stringify(value)).toString('base64url')),
);

/** Values that pass the schema, so that the nonsense beside them gets past validation's first refusal. */
function plausible(name, schema, known) {
  if (known[name]?.length) return fc.constantFrom(...known[name]);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const type = [schema.type].flat()[0];
  if (type === 'object') return fields(schema.properties ?? {}, known);
  if (type === 'array')
    return fc.array(plausible(name, schema.items ?? {}, known), { maxLength: 3 });
  if (type === 'boolean') return fc.boolean();
  if (type === 'number' || type === 'integer')
    return fc.integer({
      min: Math.ceil(schema.minimum ?? 0),
      max: Math.floor(schema.maximum ?? 100),
    });
  if (schema.format === 'date-time') return fc.constantFrom(...known.startAt);
  return /id$/i.test(name)
    ? fc.constantFrom(...known.ids)
    : fc.constantFrom('농구 한 판', 'Evening run');
}

function fields(properties, known) {
  const mostlyPlausible = ([name, schema]) => [
    name,
    fc.oneof(
      { weight: 12, arbitrary: plausible(name, schema, known) },
      { weight: 2, arbitrary: nonsense },
      { weight: 1, arbitrary: fc.constant(undefined) },
    ),
  ];
  return fc.record(Object.fromEntries(Object.entries(properties).map(mostlyPlausible)));
}

const inUrl = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed().slice(0, 400),
  );

function requestsFor(method, template, operation, known, callers) {
  const parameters = (place) =>
    Object.fromEntries(
      (operation.parameters ?? [])
        .filter((each) => each.in === place)
        .map(({ name, schema }) => [name, schema]),
    );
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const ownIds = known[template.split('/')[1]] ?? known.ids;
  return fc
    .record({
      path: fields(parameters('path'), { ...known, id: ownIds }),
      query: fields(parameters('query'), known),
      body: fc.oneof(
        {
          weight: 9,
          arbitrary: fields(bodySchema?.properties ?? {}, known).map((value) =>
            JSON.stringify(value),
          ),
        },
        {
          weight: 1,
          arbitrary: nonsense.map((value) =>
            typeof value === 'string' ? value : JSON.stringify(value),
          ),
        },
      ),
      type: fc.constantFrom(
        ...Array(15).fill('application/json'),
        'text/plain',
        'multipart/form-data',
        'multipart/form-data; boundary=x',
        ';',
      ),
      token: fc.constantFrom(
        ...callers.flatMap(({ accessToken }) => Array(5).fill(accessToken)),
        'a.b.c',
        null,
      ),
      key: fc.constantFrom(null, null, 'k', 'k'.repeat(4000)),
    })
    .map(({ path, query, body, type, token, key }) => ({
      url: `${template.replace(/\{(.+?)\}/g, (_whole, name) => inUrl(path[name] ?? 'x'))}?${Object.entries(
        query,
      )
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => `${name}=${inUrl(value)}`)
        .join('&')}`,
      method: method.toUpperCase(),
      body: method === 'get' ? undefined : body,
      headers: {
        'content-type': type,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(key && { 'idempotency-key': key }),
      },
    }));
}

async function thingsToName(api, owner, other) {
  const idsOf = async (path) => (await api.must(owner, `GET ${path}`)).items.map(({ id }) => id);
  const { id: conversationId } = await api.must(owner, 'POST /conversations', {
    userId: other.id,
    subjectType: 'direct',
  });
  const [posts, listings, courts] = [
    await idsOf('/posts'),
    await idsOf('/listings'),
    await idsOf('/courts'),
  ];
  const games = [
    ...(await idsOf('/me/games')),
    ...(await idsOf('/me/games?when=past')),
    ...(await idsOf('/games?lat=37.54&lng=127.08&radiusKm=10')),
  ];
  const comments = (await Promise.all(posts.map((id) => idsOf(`/posts/${id}/comments`)))).flat();
  const players = [owner.user.id, other.id];
  return {
    posts,
    listings,
    games,
    comments,
    players,
    conversations: [conversationId],
    reports: await idsOf('/reports'),
    conversationId: [conversationId],
    courtId: courts,
    gameId: games,
    userId: players,
    rateeId: players,
    parentId: comments,
    ids: [...posts, ...listings, ...games, ...comments, ...players],
    startAt: [1, 2, 30].map((days) => api.fromNow(days * 86_400_000)),
    lat: [37.54],
    lng: [127.08],
    radiusKm: [1, 10],
    cursor: [undefined],
    timeZone: ['Asia/Seoul'],
    email: [other.email],
    phone: ['010-0000-0000'],
  };
}

it('malformed requests and frames give no 5xx and no crash', { timeout: 600_000 }, async () => {
  const server = await serve(siteSettings({ LOG_LEVEL: 'error' }), [
    '--max-old-space-size=256',
    BUILT_COMMAND,
    'demo',
  ]);
  const { api } = server;
  const [owner, other] = [await api.must(null, 'POST /auth/sample'), await api.newPlayer()];
  const known = await thingsToName(api, owner, other);

  const socket = new WebSocket(`${server.origin}/ws?token=${owner.accessToken}`);
  const socketErrors = [];
  socket.on('message', (frame) => socketErrors.push(JSON.parse(frame).data?.code));
  await once(socket, 'open');
  const closed = once(socket, 'close');
  const frame = fc.oneof(
    nonsense.map((value) =>
      (typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 2000),
    ),
    fc
      .record({
        type: fc.constantFrom('message.send', 'game.watch', 'constructor'),
        data: fc.oneof(
          nonsense,
          fields({ conversationId: {}, gameId: {}, body: {}, clientId: {} }, known),
        ),
      })
      .map((value) => JSON.stringify(value)),
  );
  for (const text of fc.sample(frame, { numRuns: FRAMES, seed: SEED })) {
    // A frame that is always refused, so that its answer shows the one before it has been read.
    socket.send(text);
    socket.send('?');
    await Promise.race([once(socket, 'message'), closed]);
    expect(socket.readyState, text).toBe(WebSocket.OPEN);
  }
  socket.close();

  const { paths } = await api.must(null, 'GET /openapi.json');
  const routes = Object.entries(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, operation]) =>
      requestsFor(method, template, operation, known, [owner, other]),
    ),
  );
  const samples = routes.map((route) =>
    fc.sample(route, { numRuns: Math.ceil(REQUESTS / routes.length), seed: SEED }),
  );
  // Turn by turn, so that each route meets what the others have changed.
  const requests = samples[0].flatMap((_request, turn) => samples.map((sample) => sample[turn]));
  const faults = [];
  const statuses = new Set();
  for (const { url, ...request } of requests) {
    const reply = await fetch(server.origin + url, request);
    await reply.arrayBuffer();
    statuses.add(reply.status);
    if (reply.status >= 500) faults.push(`${request.method} ${url} ${request.body?.slice(0, 300)}`);
  }

  expect(faults, server.output().slice(0, 5000)).toEqual([]);
  expect(socketErrors).not.toContain('internal');
  expect(requests.length).toBeGreaterThanOrEqual(REQUESTS);
  expect([...statuses]).toEqual(expect.arrayContaining([200, 201, 400, 401, 403, 404, 409]));
  expect((await api.call(owner, 'GET /me')).status).toBe(200);
});
