import { feedbackSchema, supportRequestSchema } from './supportForms';

const VALID_VALUES = { subject: '件名', body: '内容', rating: 4, comment: '' };

// 𠮷 is one code point and two UTF-16 code units.
describe.each([
  { field: 'subject', limit: 200, schema: supportRequestSchema },
  { field: 'body', limit: 5000, schema: supportRequestSchema },
  { field: 'comment', limit: 2000, schema: feedbackSchema },
])('$field', ({ field, limit, schema }) => {
  test(`accepts ${limit} code points`, () => {
    const result = schema.safeParse({ ...VALID_VALUES, [field]: '𠮷'.repeat(limit) });

    expect(result.success).toBe(true);
  });

  test(`rejects ${limit + 1} code points`, () => {
    const result = schema.safeParse({ ...VALID_VALUES, [field]: 'あ'.repeat(limit + 1) });

    expect(result.error?.issues).toMatchObject([{ code: 'too_big', path: [field] }]);
  });
});
