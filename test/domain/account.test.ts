import { normalizeSignInCode, parseEmail } from '@/domain/account';

test.each([' Marta@Example.COM ', 'marta＠example.com', 'marta@example.com\n'])(
  'parses %j as the clean address',
  text => {
    expect(parseEmail(text)).toBe('marta@example.com');
  },
);

test.each(['', 'marta', 'marta@', 'marta k@example.com', `${'a'.repeat(250)}@example.com`])(
  'rejects the address %j',
  text => {
    expect(parseEmail(text)).toBeNull();
  },
);

test.each([
  '048 190',
  ' 048-190\n',
  '０４８１９０',
  'Your code is 048190. It expires in 10 minutes.',
])('reads the sign-in code from %j', text => {
  expect(normalizeSignInCode(text)).toBe('048190');
});
