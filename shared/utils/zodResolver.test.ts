import { z } from 'zod/v3';

import { zodResolver } from './zodResolver';

const schema = z.object({
  name: z.string().trim().min(2, 'Too short.').regex(/^\w+$/, 'Odd signs.'),
  rule: z.object({ times: z.number().max(7, 'Too many.') }),
});

const resolve = (values: z.input<typeof schema>) =>
  zodResolver(schema)(values, undefined, { fields: {}, shouldUseNativeValidation: false });

test('a valid form gives the values as the schema cleans them', async () => {
  expect(await resolve({ name: ' Ann ', rule: { times: 3 } })).toEqual({
    values: { name: 'Ann', rule: { times: 3 } },
    errors: {},
  });
});

test('each field gets its first fault, a nested one too', async () => {
  const { values, errors } = await resolve({ name: '!', rule: { times: 8 } });
  expect(values).toEqual({});
  expect(errors).toMatchObject({
    name: { message: 'Too short.' },
    rule: { times: { message: 'Too many.' } },
  });
});
