import { formatEmail } from './emailText';

it('allows a line break before "@" and each dot of a long address', () => {
  expect(formatEmail('ana.silva@example.com')).toBe('ana\u200b.silva\u200b@example\u200b.com');
});

it('leaves a short address unchanged', () => {
  expect(formatEmail('sam@example.com')).toBe('sam@example.com');
});
