import { afterEach, beforeEach, expect, it } from 'vitest';
import { agendaOf, consultationsOf, offerSlot, onTheDay, outcomeOf } from '../../../test/consult';
import { startTestServer, type TestServer } from '../../../test/harness';

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
  server.setTime(onTheDay('09:00'));
});
afterEach(() => server.close());

it('offers nothing until a physiotherapist adds a slot, and then the soonest first', async () => {
  const [member, first, second] = await Promise.all([
    server.member(),
    server.physio('A'),
    server.physio('B'),
  ]);
  expect(await consultationsOf(member)).toEqual({ bookings: [], physios: [] });

  const [late, early, between] = [
    await offerSlot(first, '18:00'),
    await offerSlot(first, '10:00'),
    await offerSlot(second),
  ];
  expect((await consultationsOf(member)).physios).toEqual([
    { id: first.id, name: 'A', slots: [early, late] },
    { id: second.id, name: 'B', slots: [between] },
  ]);
  server.setTime(onTheDay('16:00:01'));
  expect((await consultationsOf(member)).physios).toEqual([{ id: first.id, name: 'A', slots: [late] }]);
});

it('keeps slots apart and out of the past, and takes a retry', async () => {
  const physio = await server.physio();
  const slot = await offerSlot(physio);
  const add = async (time: string) =>
    outcomeOf(await physio.post('/availability', { startsAt: onTheDay(time) }));
  expect(await offerSlot(physio)).toEqual(slot);
  expect(await add('16:29')).toBe('409 slot_overlaps');
  expect(await add('08:59:59')).toBe('409 slot_in_past');
  expect(await add('16:30')).toBe('ok');
  expect((await agendaOf(physio)).slots).toHaveLength(2);
});

it('lets only its physiotherapist remove a slot', async () => {
  const [physio, other, member] = await Promise.all([server.physio(), server.physio(), server.member()]);
  const path = `/availability/${(await offerSlot(physio)).id}`;
  expect(outcomeOf(await other.delete(path))).toBe('404 not_found');
  expect(outcomeOf(await member.delete(path))).toBe('403 wrong_role');
  expect(outcomeOf(await physio.delete(path))).toBe('ok');
  expect((await agendaOf(physio)).slots).toEqual([]);
});
