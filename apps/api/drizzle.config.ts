import { defineConfig } from 'drizzle-kit';
import { DRIZZLE_OPTIONS } from './src/db/database';

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/db/schema',
  out: './migrations',
  ...DRIZZLE_OPTIONS,
});
