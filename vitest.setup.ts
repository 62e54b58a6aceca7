import fc from 'fast-check';

// A fixed seed, so that a failure in CI repeats on any machine.
fc.configureGlobal({ seed: 20270301 });
