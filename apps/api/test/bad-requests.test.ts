import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { peopleWithData, requestFor, routeCases } from './every-route';
import { startTestServer } from './harness';
import { allRows } from './tables';

const server = await startTestServer({ REQUESTS_PER_MINUTE: '1000000' });
const people = await peopleWithData(server);
const cases = Object.entries(routeCases(people)).filter(([, { endsSignIn }]) => !endsSignIn);
afterAll(() => server.close());

const AWKWARD_TEXT = [
  '',
  '\0',
  '\ud800',
  "'; --",
  '../..',
  '__proto__',
  'x'.repeat(9000),
  '2027-02-30',
  '0000-01-01T00:00:00.000Z',
  '2999-12-31T23:59:59.999Z',
];
const AWKWARD = [...AWKWARD_TEXT, null, undefined, true, -1, 0.5, 2 ** 31, 1e308, [], [[]], [null], {}];

/** Every copy of `value` with one part, at any depth, swapped for something awkward. */
function spoiled(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return AWKWARD;
  const swapped = Object.entries(value).flatMap(([key, part]) =>
    spoiled(part).map((other) => Object.assign(structuredClone(value), { [key]: other })),
  );
  return [...AWKWARD, ...swapped];
}

/** Every copy of `url` with one id, key or query value swapped. */
function spoiledUrls(url: string): string[] {
  const parts = url.match(/[0-9a-f-]{32,}|(?<==)[^&]+/g) ?? [];
  return parts.flatMap((part) =>
    AWKWARD_TEXT.map((text) => url.replace(part, encodeURIComponent(text.toWellFormed()))),
  );
}

test.each(cases)('%s never answers 500, and a refusal changes nothing', async (route, routeCase) => {
  const { method, url, payload } = requestFor(route, routeCase);
  const headers = { ...people[routeCase.by ?? 'member'].headers, 'content-type': 'application/json' };
  const bodies = method === 'GET' ? [] : [...spoiled(payload), ...fc.sample(fc.jsonValue(), 30)];
  const requests = [
    ...[`${url}${url.includes('?') ? '&' : '?'}state=%00&state=%ff`, ...spoiledUrls(url)].map((url) => ({
      url,
      body: payload ?? {},
    })),
    ...bodies.map((body) => ({ url, body })),
  ];

  const send = ({ url, body }: (typeof requests)[number]) =>
    server.app.inject({ method, url, headers, payload: JSON.stringify(body) });
  const refused = [];
  for (const request of requests) {
    const { statusCode } = await send(request);
    expect(statusCode, JSON.stringify(request).slice(0, 600)).toBeLessThan(500);
    if (statusCode >= 400) refused.push(request);
  }

  const before = await allRows(server.db);
  for (const request of refused) await send(request);
  expect(await allRows(server.db)).toEqual(before);
});
