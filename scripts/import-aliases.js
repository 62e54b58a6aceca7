// The app's `@/` alias, in the form that dependency-cruiser reads.
import { resolve } from 'node:path';

export default { resolve: { alias: { '@': resolve('apps/mobile/src') } } };
