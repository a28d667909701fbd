import { paths } from '@/domain/store/paths';

import { expect, test } from '../support/browser';
import { button } from '../support/commitments';
import {
  askForCode,
  codeInput,
  heading,
  peersTab,
  setUpProfile,
  signInByMail,
  visitor,
} from '../support/entry';
import { storedOn } from '../support/feed';
import { enterAirplaneMode } from '../support/proof';

test('two new people sign up by mailed code and become peers', async ({ live, openApp }) => {
  const [ann, ben] = [visitor('Ann Lee'), visitor('Ben 李 🔥')];
  const [hers, his] = await Promise.all([openApp({ timezoneId: 'Europe/Berlin' }), openApp()]);

  await hers.getByLabel('E-mail address').fill('ann@upheld');
  await button(hers, 'Send code').click();
  await expect(hers.getByRole('alert')).toHaveText('Enter an address like name@example.com.');
  await askForCode(hers, `  ${ann.email.toUpperCase()} `);
  const code = await live.lastCodeFor(ann.email);
  await codeInput(hers).pressSequentially(code === '000000' ? '111111' : '000000');
  await expect(hers.getByRole('alert')).toHaveText('Code invalid or expired.');
  await codeInput(hers).fill(` ${code.slice(0, 3)}-${code.slice(3)} `);
  await expect(hers.getByText(/Berlin/)).toBeVisible();
  await setUpProfile(hers, { ...ann, handle: ` @${ann.handle.toUpperCase()}` });
  await expect(peersTab(hers)).toBeVisible();
  const { uid } = await live.auth.getUserByEmail(ann.email);
  expect(await live.get(paths.accounts.doc(uid))).toMatchObject({ timezone: 'Europe/Berlin' });

  await signInByMail(his, live, ben);
  await his.getByLabel('Handle').fill('ben!');
  await expect(his.getByRole('alert')).toHaveText('Use only a–z, 0–9 and _.');
  await his.getByLabel('Handle').fill(ann.handle);
  await expect(his.getByRole('alert')).toHaveText('That handle is taken.');
  await his.getByLabel('Handle').fill(ben.handle);
  await expect(his.getByText(`@${ben.handle} is free.`)).toBeVisible();
  await setUpProfile(his, ben);

  await peersTab(his).click();
  await his.getByLabel('Search by handle').fill(`@${ann.handle.slice(0, -2).toUpperCase()} `);
  await button(his, 'Add Ann Lee').click();
  await expect(heading(his, 'Outgoing requests')).toBeVisible();

  await expect(peersTab(hers)).toHaveAccessibleName(/1/);
  await peersTab(hers).click();
  await button(hers, 'Accept Ben 李 🔥').click();
  for (const page of [hers, his]) {
    await expect(heading(page, 'Your peers')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'requests' })).toBeHidden();
  }
  await expect(peersTab(hers)).toHaveAccessibleName('Peers');
});

test('a call with no answer times out after 15 seconds and can be tried again', async ({ live, openApp }) => {
  const { email } = visitor('Ann Lee');
  const page = await openApp({ prepare: (page) => page.clock.install() });

  async function withoutAnswer(functionName: string, busyButton: string, act: () => Promise<void>) {
    await page.route(`**/${functionName}`, () => undefined, { times: 1 });
    await Promise.all([page.waitForRequest(`**/${functionName}`), act()]);
    await expect(button(page, busyButton)).toHaveAttribute('aria-busy', 'true');
    await page.clock.fastForward(15_000);
    await expect(page.getByRole('alert')).toContainText('That took too long.');
    await button(page, 'Try again').click();
  }

  await page.getByLabel('E-mail address').fill(`x${email}`);
  await withoutAnswer('requestCode', 'Send code', () => button(page, 'Send code').click());
  await button(page, 'Change address').click();
  await expect(page.getByLabel('E-mail address')).toHaveValue(`x${email}`);
  await askForCode(page, email);

  await expect(button(page, /^Resend in/)).toBeDisabled();
  await page.clock.fastForward(30_000);
  await button(page, 'Resend code').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  expect(await live.mailsTo(email)).toHaveLength(2);

  const code = await live.lastCodeFor(email);
  await withoutAnswer('verifyCode', 'Sign in', () => codeInput(page).fill(code));
  await expect(heading(page, 'Set up your profile')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(page.getByLabel('E-mail address')).toHaveValue('');
});

test('a waiting action outlasts sign-out, hidden from the next account, and is sent on return', async ({
  live,
  openApp,
}) => {
  const [ann, ben] = await Promise.all([live.addMember(), live.addMember()]);
  const secret = await live.addCommitment(ann, { title: 'Book the clinic', visibility: 'private' });
  const bens = await live.addCommitment(ben, { title: 'Water the plants' });
  const stateOf = async ({ id }: { id: string }) => (await live.get(paths.commitments.doc(id)))?.state;
  const page = await openApp({ as: ann });

  async function complete(title: string) {
    await button(page, `Complete ${title}`).click();
    await expect(button(page, /^Undo/)).toBeVisible();
  }
  async function chooseSignOut() {
    await button(page, /profile/i).click();
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
  }

  await page.route('**/api', (route) => route.abort());
  await complete(secret.title);
  await chooseSignOut();
  const question = page.getByRole('dialog', { name: '1 action still waiting to sync' });
  await question.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');
  await page.unroute('**/api');

  const sentAsBen: string[] = [];
  page.on('request', (request) => sentAsBen.push(request.postData() ?? ''));
  await signInByMail(page, live, ben);
  await complete(bens.title);
  await expect.poll(() => stateOf(bens)).toBe('done');
  await expect(page.getByText(secret.title)).toHaveCount(0);
  expect(sentAsBen.join()).not.toContain(secret.id);
  expect(await stateOf(secret)).toBe('open');

  await expect.poll(() => storedOn(page)).not.toContain(`${ben.id}/queue/`);
  await chooseSignOut();
  await signInByMail(page, live, ann);
  await expect.poll(() => stateOf(secret)).toBe('done');
  await expect(page.getByText(secret.title)).toBeVisible();
});

test('typos count once, Change address keeps the code, and a lost reply can be tried again', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  const page = await openApp();
  await askForCode(page, ann.email);
  const code = await live.lastCodeFor(ann.email);
  for (const by of [1, 2, 3]) {
    const typo = String((Number(code) + by) % 1e6).padStart(6, '0');
    for (const send of [() => codeInput(page).fill(typo), () => button(page, 'Sign in').click()]) {
      await Promise.all([page.waitForResponse('**/verifyCode'), send()]);
      await expect(page.getByRole('alert')).toHaveText('Code invalid or expired.');
    }
  }
  await button(page, 'Change address').click();
  await button(page, 'Back to the code').click();

  await page.route('**/verifyCode', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await codeInput(page).fill(code);
  await button(page, 'Try again').click();
  await expect(peersTab(page)).toBeVisible();
  expect(await live.mailsTo(ann.email)).toHaveLength(1);
});

test('signing out offline, or during a focus session, first says what it costs', async ({
  live,
  openApp,
}) => {
  const page = await openApp({ as: await live.addMember(), path: '/settings' });
  await expect(button(page, 'Sign out')).toBeVisible();
  await enterAirplaneMode(page);
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog', { name: 'You’re offline' })).toContainText('your deadlines stand');
  await button(page, 'Stay signed in').click();
  await page.context().setOffline(false);

  await page.goto('/focus');
  await button(page, 'Start').click();
  await expect(button(page, 'End early')).toBeVisible();
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('Signing out ends your focus session');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');
});

test('the public pages open signed out, and keep what was typed at sign-in', async ({ openApp }) => {
  const page = await openApp({ path: '/delete-account' });
  await expect(heading(page, 'Delete your account')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByLabel('E-mail address').fill('half@typed');

  for (const [link, title] of Object.entries({
    Terms: 'Terms of use',
    Privacy: 'Privacy policy',
    Support: 'Support',
  })) {
    await page.getByRole('link', { name: link }).click();
    await expect(heading(page, title)).toBeVisible();
    await expect(page.getByText('support@upheld.test')).toBeVisible();
  }
  await button(page, 'Back').click();
  await expect(page.getByLabel('E-mail address')).toHaveValue('half@typed');
});
