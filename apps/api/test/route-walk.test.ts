import { afterAll, expect, test } from 'vitest';
import { peopleWithData, requestFor, routeCases, startWithRouteList } from './every-route';
import { startTrial } from './program';
import { localIdentityToken, openSession } from './sign-in';
import { allRows } from './tables';

const { server, routes } = await startWithRouteList();
const people = await peopleWithData(server);
const cases = routeCases(people);
afterAll(() => server.close());

const privateIds = [
  people.member.id,
  people.plan.planId,
  people.log.id,
  people.booking.id,
  people.booking.roomId,
];
const theirRows = async () =>
  Object.values(await allRows(server.db))
    .flat()
    .filter((row) => [...privateIds, people.physio.id].some((id) => row.includes(id)));

test('the walk knows every route', () => {
  expect(routes.sort()).toEqual(Object.keys(cases).sort());
});

test.each(Object.entries(cases))('%s shows and changes nothing of other people', async (route, routeCase) => {
  const [member, physio] = [await server.member(), await server.physio()];
  await startTrial(member);
  const before = await theirRows();

  const replies = [];
  for (const headers of [{}, member.headers, physio.headers]) {
    replies.push(await server.app.inject({ ...requestFor(route, routeCase), headers }));
  }

  expect(replies.map(({ statusCode }) => statusCode)).toEqual(routeCase.answers);
  expect(privateIds.filter((id) => replies.some(({ body }) => body.includes(id)))).toEqual([]);
  expect(await theirRows()).toEqual(before);
});

test('the OpenAPI document sums up each route, and says which need sign-in', async () => {
  const { paths } = (await server.nobody.get('/openapi.json')).json();
  for (const [route, { answers }] of Object.entries(cases)) {
    const [method, path] = route.replace(/:(\w+)/g, '{$1}').split(' ');
    const operation = paths[path!]?.[method!.toLowerCase()];
    const needsSignIn = answers[0] === 401 && answers[1] !== 401;
    if (operation || needsSignIn) {
      expect([route, typeof operation?.summary, operation?.security.length > 0]).toEqual([
        route,
        'string',
        needsSignIn,
      ]);
    }
  }
});

test('logs hold no token, signed address or health answer', async () => {
  const origin = await server.listen();
  const identityToken = await localIdentityToken(origin, 'logged');
  await openSession(origin, identityToken);
  const { url } = (await people.member.get(cases['GET /media/:key']!.url!)).json();
  expect((await server.nobody.get(url)).statusCode).toBe(200);

  const fields = new Set(server.logs.flatMap((line) => Object.keys(JSON.parse(line))));
  expect([...fields].sort().join(' ')).toBe(
    'account hostname level method ms msg pid reqId route status time',
  );
  for (const secret of [people.member.token, identityToken, 'signature', '?', 'neck', people.log.id]) {
    expect(server.logs.filter((line) => line.replace(/"hostname":"[^"]*"/, '').includes(secret))).toEqual([]);
  }
});
