// Loaded into a server or admin process by the tests, so the product needs no way to set its clock.
const RealDate = Date;
let shift = Number(process.env.CLOCK_SHIFT_MS);
const now = () => RealDate.now() + shift;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, subclass) => Reflect.construct(target, args.length ? args : [now()], subclass),
  get: (target, key) => (key === 'now' ? now : Reflect.get(target, key)),
});

process.on('message', (newShift) => {
  shift = Number(newShift);
  process.send?.('shifted');
});
process.channel?.unref();
