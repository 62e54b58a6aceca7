import { DrizzleQueryError } from 'drizzle-orm/errors';
import { expect, test } from 'vitest';
import { describeError } from './logging';

test('a failed query is logged by its code and place, without its parameters', () => {
  const cause = Object.assign(new Error('Key (name)=(private) exists'), {
    code: '23514',
    constraint: 'pain_on_scale',
  });
  const described = describeError(new DrizzleQueryError('insert $1', ['x\n    at private'], cause));
  expect(described).toMatchObject({
    message: '23514 pain_on_scale',
    stack: expect.stringContaining('logging.test.ts'),
  });
  expect(JSON.stringify(described)).not.toContain('private');
});
