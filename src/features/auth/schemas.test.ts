import { registrationSchema } from './schemas';

function findFirstError(fields) {
  const registration = {
    email: 'investor@example.com',
    password: 'a long password',
    disclaimerAccepted: true,
    ...fields,
  };
  return registrationSchema.safeParse(registration).error?.issues[0].message;
}

it.each(['josé@example.fr', 'a.b+c@mail.example.com', "o'hara@example.com"])(
  'accepts the address %s',
  (email) => expect(findFirstError({ email })).toBeUndefined(),
);

it.each(['investor', 'a@example', 'a@example,com', 'a b@example.com', 'a@example..com'])(
  'refuses the address %s',
  (email) => expect(findFirstError({ email })).toMatch(/such as/),
);

it('accepts a password of 72 bytes', () => {
  expect(findFirstError({ password: 'é'.repeat(36) })).toBeUndefined();
});

it('refuses a password of 73 bytes', () => {
  expect(findFirstError({ password: `${'é'.repeat(36)}a` })).toMatch(/at most 72/);
});

it('counts an emoji as one character of the minimum', () => {
  expect(findFirstError({ password: '🏠'.repeat(9) })).toMatch(/at least 10/);
});
