import { findAccessRefusal } from './access';

const owner = { role: 'owner', tier: 'starter', stores: [{ status: 'active' as const }] } as const;
const account = { ...owner, stores: [...owner.stores] };

test('an account that meets every requirement is not refused', () => {
  expect(
    findAccessRefusal(account, { role: 'operator', tier: 'starter', store: 'amazon' }),
  ).toBeNull();
});

test('a lower role is refused', () => {
  expect(findAccessRefusal({ ...account, role: 'operator' }, { role: 'owner' })).toEqual({
    reason: 'role',
    role: 'owner',
  });
});

test('a lower tier is refused', () => {
  expect(findAccessRefusal(account, { tier: 'all_inclusive' })).toEqual({
    reason: 'tier',
    tier: 'all_inclusive',
  });
});

test('a missing store is reported before a locked tier', () => {
  const refusal = findAccessRefusal(
    { ...account, stores: [] },
    { tier: 'all_inclusive', store: 'any' },
  );

  expect(refusal).toEqual({ reason: 'noStore' });
});

test.each([
  ['pending', 'any', { reason: 'noStore' }],
  ['uploaded', 'any', null],
  ['uploaded', 'amazon', { reason: 'needsAmazon' }],
  ['revoked', 'amazon', null],
] as const)(
  'a %s store against the requirement "%s" gives %j',
  (status, store, expectedRefusal) => {
    expect(findAccessRefusal({ ...account, stores: [{ status }] }, { store })).toEqual(
      expectedRefusal,
    );
  },
);
