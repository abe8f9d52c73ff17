import '@/locales';

import { z } from 'zod/v3';

import { createEmailSchema, createIntegerSchema, createTextSchema } from './schemas';

function listMessages(schema: z.ZodTypeAny, input: unknown) {
  return schema.safeParse(input).error?.issues.map(({ message }) => message) ?? [];
}

test('an email address is trimmed before it is validated', () => {
  expect(createEmailSchema().parse(' ana@example.com ')).toBe('ana@example.com');
});

test.each([
  ['a malformed email address', createEmailSchema(), 'ana@', /email/],
  ['blank text', createTextSchema({ maxLength: 3 }), '  ', /Fill this in/],
  ['text over maxLength', createTextSchema({ maxLength: 3 }), 'abcd', /\b3\b/],
  ['an empty integer', createIntegerSchema(), '', /Fill this in/],
  ['a fraction', createIntegerSchema(), '1.5', /whole/],
  ['an integer over max', createIntegerSchema({ max: 29 }), '30', /29/],
])('%s gets one message', (_, schema, input, expectedMessage) => {
  expect(listMessages(schema, input)).toEqual([expect.stringMatching(expectedMessage)]);
});

test('a rule across fields does not run while a number is invalid', () => {
  const schema = z.object({ count: createIntegerSchema({ max: 5 }) }).refine(() => false);

  expect(listMessages(schema, { count: '6' })).toHaveLength(1);
});
