import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { Profile, SyncResponse, Team } from '@/lib/api/generated';
import { navigationRef } from '@/navigation/navigate';
import { getCacheScope } from '@/store/persistence/cacheScope';

import { callApi, createAccount, createSession, type TestAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

const DEV_CODE = '123456';
const SIGN_IN_LABEL = 'Sign in / Create account';

const findButton = (name: string) => screen.findByRole('button', { name });
const createEmail = () => `${randomUUID()}@example.com`;

async function createInvitingOwner(email: string): Promise<TestAccount> {
  const owner = await createAccount();
  await callApi('PUT', '/organization', { ...owner, body: { name: 'Cedar Goods' } });
  await callApi('POST', '/team/invitations', { ...owner, body: { email, role: 'viewer' } });
  return owner;
}

async function createTeam() {
  const member = await createAccount();
  const owner = await createInvitingOwner(member.email);
  const { invitations } = await callApi<Profile>('GET', '/account', member);
  await callApi('POST', `/account/invitations/${invitations[0]?.id}/accept`, member);
  return { owner, member };
}

async function signInAsInvitee() {
  const email = createEmail();
  const owner = await createInvitingOwner(email);
  const { user } = await renderApp();
  await user.press(await findButton(SIGN_IN_LABEL));
  await user.paste(await screen.findByLabelText('Email'), email);
  await user.press(await findButton('Send code'));
  await user.paste(await screen.findByLabelText('Six-digit code'), DEV_CODE);
  await screen.findByText('Join Cedar Goods?');
  return { user, owner };
}

test('the owner renames the organization', async () => {
  const account = await createAccount();
  const { user } = await renderApp({ account, path: 'account' });

  await user.press(await screen.findByText('You’re the owner'));
  await user.paste(await screen.findByLabelText('Name'), 'Cedar Goods');
  await user.press(await findButton('Save'));

  expect(await screen.findByText('Cedar Goods')).toBeOnTheScreen();
});

test('staff get no team, billing or export controls', async () => {
  await renderApp({ account: await createAccount({ role: 'operator' }), path: 'account' });

  expect(await screen.findByText(/managed by the owner/)).toBeOnTheScreen();
  expect(screen.queryByText('Team')).toBeNull();
  expect(screen.queryByText('Export all data')).toBeNull();
});

test('signing out everywhere revokes the other sessions', async () => {
  const account = await createAccount();
  const otherSession = await createSession(account.email);
  const { user } = await renderApp({ account, path: 'account' });

  await user.press(await screen.findByText('Sign out everywhere'));
  await user.press(await findButton('Yes, sign out'));

  expect(await findButton(SIGN_IN_LABEL)).toBeOnTheScreen();
  await expect(callApi('GET', '/sync', otherSession)).rejects.toThrow('401');
});

test('the owner invites an operator, then revokes the invitation', async () => {
  const email = createEmail();
  const { user } = await renderApp({ account: await createAccount(), path: 'account/team' });

  await user.press(await findButton('Invite someone'));
  await user.paste(await screen.findByLabelText('Email'), email);
  await user.press(screen.getByText('Operator'));
  await user.press(await findButton('Send invitation'));
  await user.press(await screen.findByText(/^Operator · expires/));
  await user.press(await screen.findByText('Revoke invitation'));
  await user.press(await findButton('Revoke'));

  expect(await screen.findByText('Work with your team')).toBeOnTheScreen();
});

test('the owner changes a role, then removes the member', async () => {
  const { owner, member } = await createTeam();
  const { user } = await renderApp({ account: owner, path: 'account/team' });

  await user.press(await screen.findByText(member.email));
  await user.press(await screen.findByText('Operator'));
  await screen.findByText(`${member.email} is now an operator.`);
  expect((await callApi<SyncResponse>('GET', '/sync', member)).account.role).toBe('operator');
  await user.press(await screen.findByText(member.email));
  await user.press(await screen.findByText('Remove from team'));
  await user.press(await findButton('Remove'));

  expect(await screen.findByText('Work with your team')).toBeOnTheScreen();
});

test('an invitee who joins lands in that organization, not on Connect Store', async () => {
  const { user, owner } = await signInAsInvitee();

  await user.press(await findButton('Join team'));

  expect(await screen.findByText('Ask the owner to connect')).toBeOnTheScreen();
  expect(screen.queryByText('For the owner only')).toBeNull();
  expect((await callApi<Team>('GET', '/team', owner)).members).toHaveLength(2);
});

test('an invitee who declines continues to Connect Store', async () => {
  const { user } = await signInAsInvitee();

  await user.press(await findButton('Decline'));

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('ConnectStore'));
});

test('a member of two organizations switches between them', async () => {
  const { member } = await createTeam();
  const { user } = await renderApp({ account: member, path: 'account' });
  await screen.findByText('You’re a viewer');

  await user.press(await screen.findByText('Switch organization'));
  await user.press(await screen.findByText('You’re the owner'));

  expect(await screen.findByText('Team')).toBeOnTheScreen();
  expect(screen.queryByText('Cedar Goods')).toBeNull();
});

test('the export streams a ZIP archive', async () => {
  const { user, services } = await renderApp({ account: await createAccount(), path: 'account' });

  await user.press(await screen.findByText('Export all data'));

  await waitFor(() => expect(services.files.saveFile).toHaveBeenCalled());
  const [file] = jest.mocked(services.files.saveFile).mock.lastCall!;
  const { value: firstChunk } = await file.content.getReader().read();
  expect(file.name).toMatch(/^tallyport-data-[\d-]{10}\.zip$/);
  expect(Buffer.from(firstChunk!).toString('latin1', 0, 2)).toBe('PK');
});

test('a member leaves an organization and keeps their login', async () => {
  const account = await createAccount({ role: 'operator' });
  const { user } = await renderApp({ account, path: 'account' });

  await user.press(await screen.findByText('Leave organization'));
  await user.press(await findButton('Leave'));

  expect(await screen.findByText('You’re the owner')).toBeOnTheScreen();
});

test('leaving an organization erases its data from the device', async () => {
  const account = await createAccount({ role: 'operator' });
  const scope = getCacheScope({ token: account.token, organizationId: account.organization_id });
  const { user, services } = await renderApp({ account, path: 'account' });
  const readStorage = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await waitFor(async () => expect(await readStorage()).toContain(`${scope} `));

  await user.press(await screen.findByText('Leave organization'));
  await user.press(await findButton('Leave'));

  await screen.findByText('You’re the owner');
  await waitFor(async () => expect(await readStorage()).not.toContain(`${scope} `));
  expect(services.files.deleteSavedFiles).toHaveBeenCalled();
});

test('deletion warns about billing and needs the right code', async () => {
  const account = await createAccount();
  const { user } = await renderApp({ account, path: 'account/delete' });
  await screen.findByText(/continues until you cancel it there/);
  await user.press(await findButton('Email me a code to delete'));

  await user.paste(await screen.findByLabelText('Six-digit code'), '000000');
  await user.press(await findButton('Delete my account'));
  await screen.findByText('Code invalid or expired');
  await user.paste(screen.getByLabelText('Six-digit code'), DEV_CODE);
  await user.press(await findButton('Delete my account'));

  expect(await findButton(SIGN_IN_LABEL)).toBeOnTheScreen();
  await expect(callApi('GET', '/sync', account)).rejects.toThrow('401');
});
