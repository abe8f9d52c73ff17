import { randomUUID } from 'node:crypto';

import type { Profile, Team } from '../../src/lib/api/generated';
import { callApi, createSession } from '../../test/support/devApi';
import { createAccount, test } from '../support/fixtures';

const createEmail = (name: string) => `${name}.${randomUUID().slice(0, 4)}@example.com`;

async function createOwner() {
  const owner = await createSession(createEmail('maya'));
  await callApi('PUT', '/account', { ...owner, body: { name: 'Maya Lindqvist' } });
  await callApi('PUT', '/organization', { ...owner, body: { name: 'Cedar & Stone Goods' } });
  await callApi('POST', '/dev/billing/purchase', { ...owner, body: { tier: 'all_inclusive' } });
  return owner;
}

async function inviteUser(owner: { token: string }, name: string, role: string) {
  const email = createEmail(name);
  await callApi('POST', '/team/invitations', { ...owner, body: { email, role } });
  return createSession(email);
}

async function addMember(owner: { token: string }, name: string, role: string) {
  const member = await inviteUser(owner, name.toLowerCase().replace(' ', '.'), role);
  const { invitations } = await callApi<Profile>('GET', '/account', member);
  await callApi('POST', `/account/invitations/${invitations[0]?.id}/accept`, member);
  await callApi('PUT', '/account', { ...member, body: { name } });
  return member;
}

test('account of an owner', async ({ app, page }) => {
  const owner = await createOwner();
  await addMember(owner, 'Sam Okafor', 'operator');
  await app.signIn(owner);
  await app.open('account');
  await app.capture('account-owner', '2 people');
  await app.expectNoAccessibilityViolations();
  await page.getByText('You’re the owner').click();
  await app.capture('account-rename', 'Organization name');
  await page.getByRole('button', { name: 'Close', exact: true }).last().click();
  await page.getByText('Sign out everywhere').click();
  await app.capture('account-sign-out', 'Sign out everywhere?');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await app.stallRequests('/organization/export');
  await page.getByText('Export all data').click();
  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await app.capture('account-exporting', 'Preparing your files');
  await page.getByText('Delete account').click();
  await app.capture('account-deletion', 'Your subscription is still renewing');
  await page.getByRole('button', { name: 'Email me a code to delete' }).click();
  await page.getByLabel('Six-digit code').fill('000000');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await app.capture('account-deletion-code', 'Code invalid or expired');
});

test('account of an invitee', async ({ app, page }) => {
  await app.signIn(await inviteUser(await createOwner(), 'sam', 'operator'));
  await app.open('account');
  // A trial click waits until the sheet's opening animation ends.
  await page.getByRole('button', { name: 'Close' }).last().click({ trial: true });
  await app.capture('account-join', 'Join Cedar & Stone Goods?');
  await page.getByRole('button', { name: 'Close', exact: true }).last().click();
  await app.capture('account-invited', 'You’re invited to join');
});

test('account of a member', async ({ app, page }) => {
  await app.signIn(await addMember(await createOwner(), 'Sam Okafor', 'viewer'));
  await app.open('account');
  await app.capture('account-staff', 'You belong to 2');
  await page.getByText('Switch organization').click();
  await app.capture('account-switcher', /owned by/);
});

test('team', async ({ app, page }) => {
  const owner = await createOwner();
  await addMember(owner, 'Sam Okafor', 'operator');
  await addMember(owner, 'Priya Raman', 'viewer');
  await inviteUser(owner, 'jo', 'operator');
  await inviteUser(owner, 'accounts.payable.and.bookkeeping.department', 'viewer');
  await app.signIn(owner);
  await app.transformResponses<Team>('/team', (team) => ({
    ...team,
    invitations: team.invitations.map((item, index) =>
      index === 0 ? { ...item, is_expired: true, expires_at: new Date().toISOString() } : item,
    ),
  }));
  await app.open('account/team');
  await app.capture('team', 'Priya Raman');
  await app.expectNoAccessibilityViolations();
  await page.getByText(/Operator · expires/).click();
  await app.capture('team-invitation', 'Send again');
  await page.getByRole('button', { name: 'Close', exact: true }).last().click();
  await page.getByText('Sam Okafor').click();
  await app.capture('team-member', 'Remove from team');
  await page.getByText('Remove from team').click();
  await app.capture('team-remove', 'Remove Sam Okafor?');
});

test('empty team', async ({ app, page }) => {
  await app.signIn(await createOwner());
  await app.open('account/team');
  await app.capture('team-empty', 'Work with your team');
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByLabel('Email').fill('sam@');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await app.capture('team-invite', 'Viewer');
});

test('team that fails to load', async ({ app, page }) => {
  await app.signIn(await createAccount());
  await app.failRequests('/team');
  await app.open('account/team');
  await app.capture('team-error', 'This didn’t load');
  await app.stallRequests('/team');
  await page.getByRole('button', { name: 'Try again' }).click();
  await app.capture('team-loading');
});
