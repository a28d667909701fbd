import { randomUUID } from 'node:crypto';

import type { Identified } from '@/dev/seed/actions';
import { MAX_BATCH_LENGTH } from '@/domain/actions/batch';
import {
  type CommandInput,
  type CommandName,
  commandSchemas,
  OLDEST_APP_SERVED,
} from '@/domain/api/commands';
import { isRefusalCode } from '@/domain/input/refusals';
import { paths } from '@/domain/store/paths';
import { HOUR } from '@/domain/time';

import { ruleVersion } from '../support/groups';
import { rename } from '../support/intents';
import type { Live } from '../support/live';
import { expect, test } from '../support/server';
import { verdictOf } from '../support/verdicts';

const appVersion = OLDEST_APP_SERVED;
const id = randomUUID();
const photoKey = `nobody_${id}`;

/** Well-formed input for each command, naming things that don't exist. */
const INPUTS: { [Name in CommandName]: CommandInput<Name> } = {
  checkHandle: { handle: 'nobody' },
  suggestHandle: { displayName: 'Nobody' },
  onboard: { handle: 'nobody', displayName: 'Nobody', timezone: 'UTC' },
  checkIn: {},
  setTimezone: { timezone: 'UTC' },
  setReminders: { reminderTime: '07:00', warnLeadMinutes: 60, inactivityOn: true, emailReminders: false },
  setAvatar: { photoKey },
  exportPage: { cursor: 'nowhere' },
  deleteAccount: { handle: 'nobody' },
  sendActions: { deviceTime: Date.now(), actions: [] },
  nudge: { commitmentId: id },
  thinkOf: { personId: id },
  searchPeople: { prefix: 'nobody' },
  requestPeer: { personId: id },
  answerRequest: { personId: id, accept: true },
  withdrawRequest: { personId: id },
  removePeer: { personId: id },
  block: { personId: id },
  unblock: { personId: id },
  removeCommentsBy: { personId: id },
  report: { reportId: id, target: { kind: 'post', commitmentId: id }, reason: 'spam', details: '' },
  createGroup: { groupId: id, name: 'Nobody', inviteeIds: [id], rules: [] },
  renameGroup: { groupId: id, name: 'Nobody' },
  inviteToGroup: { groupId: id, personId: id },
  answerInvite: { groupId: id, accept: true },
  removeFromGroup: { groupId: id, personId: id },
  withdrawInvite: { groupId: id, personId: id },
  leaveGroup: { groupId: id },
  makeGroupLink: { groupId: id },
  revokeGroupLink: { groupId: id },
  openGroupLink: { token: '0'.repeat(32) },
  joinByLink: { token: '0'.repeat(32) },
  setChallenge: { groupId: id, challengeId: id, firstDate: '2027-02-10', lastDate: '2027-02-16', stake: '' },
  callOffChallenge: { groupId: id, challengeId: id },
  askForRematch: { groupId: id },
  saveRule: { ...ruleVersion(), groupId: id, shown: null },
  endRule: { ruleId: id, groupId: id },
  setAway: { absence: null },
};

const NAMES = Object.keys(commandSchemas) as CommandName[];

const send = (live: Live, name: CommandName, caller?: Identified) =>
  live.call('api', { appVersion, name, input: INPUTS[name] }, caller);

/** No object, far too much, and each field in turn as a path that is longer than any text may be. */
const spoiled = (input: object) => [
  null,
  { ...input, padding: 'x'.repeat('actions' in input ? MAX_BATCH_LENGTH : 200_000) },
  ...Object.keys(input).map((field) => ({ ...input, [field]: '../🔥'.repeat(300) })),
];

const INVALID = {
  status: 'INVALID_ARGUMENT',
  code: 'invalid-input',
  message: expect.stringMatching(/^.{10,80}\.$/),
};

test('every command refuses malformed and oversized input in one sentence', async ({ live }) => {
  const ann = await live.addMember();
  const envelopes = [
    null,
    'checkIn',
    { name: 'checkIn', input: {} },
    { appVersion, name: 'constructor', input: {} },
    { appVersion, name: 'checkIn' },
  ];
  const commands = NAMES.flatMap((name) =>
    spoiled(INPUTS[name]).map((input) => ({ appVersion, name, input })),
  );

  for (const data of [...envelopes, ...commands]) {
    await expect(live.call('api', data, ann), JSON.stringify(data).slice(0, 200)).rejects.toMatchObject(
      INVALID,
    );
  }
});

test('an app older than the oldest served is told to update, and none of its actions is used up', async ({
  live,
}) => {
  const ann = await live.addMember();
  const actions = [{ id: randomUUID(), madeAt: Date.now(), ...rename('Annie') }];
  const sendFrom = (version: string, name = 'sendActions') =>
    verdictOf(
      live.call('api', { appVersion: version, name, input: { deviceTime: Date.now(), actions } }, ann),
    );
  const storedName = async () => (await live.get(paths.profiles.doc(ann.id)))?.displayName;

  expect(await sendFrom('1.99.0')).toBe('app-outdated');
  expect(await sendFrom('1.1.0', 'noLongerKnown')).toBe('app-outdated');
  expect(await storedName()).toBe(ann.displayName);
  expect(await sendFrom('10.0.0')).toBe('ok');
  expect(await storedName()).toBe('Annie');
});

test('no command faults on things that do not exist', async ({ live }) => {
  const ann = await live.addMember();
  for (const name of NAMES) {
    const verdict = await verdictOf(send(live, name, ann));
    expect(verdict === 'ok' || isRefusalCode(verdict), name).toBe(true);
  }
});

test("every command refuses a caller who is signed out, and a deleted account's token", async ({ live }) => {
  const gone = await live.addMember();
  await live.command(gone, 'deleteAccount', { handle: gone.handle });

  for (const name of NAMES) {
    await expect(send(live, name), name).rejects.toMatchObject({ status: 'UNAUTHENTICATED' });
    expect(await verdictOf(send(live, name, gone)), name).toBe('no-account');
  }
});

test('someone without a profile can do nothing but make one', async ({ live }) => {
  const newcomer = await live.addNewcomer();
  const makingOne = ['checkHandle', 'suggestHandle', 'onboard'];
  for (const name of NAMES.filter((other) => !makingOne.includes(other))) {
    expect(await verdictOf(send(live, name, newcomer)), name).toBe('no-account');
  }
});

test('every command refuses a caller who has used up its allowance', async ({ live }) => {
  const ann = await live.addMember();
  for (let calls = 0; calls < 10; calls += 1) await send(live, 'setTimezone', ann);
  expect(await verdictOf(send(live, 'setTimezone', ann))).toBe('too-frequent');

  for (const name of NAMES) {
    await live.set(`accounts/${ann.id}/rates/${name}`, {
      id: name,
      calls: 1000,
      resetsAt: Date.now() + HOUR,
    });
    // An export's allowance is the day's.
    const refusal = name === 'exportPage' ? 'quota-reached' : 'too-frequent';
    expect(await verdictOf(send(live, name, ann)), name).toBe(refusal);
  }
});

test('sign-in refuses malformed input, a sixth code and a fifth wrong guess', async ({ live }) => {
  const email = `${randomUUID()}@upheld.test`;
  for (const [name, input] of [
    ['requestCode', { email }],
    ['verifyCode', { email, code: '123456' }],
  ] as const) {
    for (const data of [...spoiled(input), { ...input, email: `${email}\r\nBcc: other@upheld.test` }]) {
      await expect(live.call(name, data), name).rejects.toMatchObject(INVALID);
    }
  }

  for (let calls = 0; calls < 5; calls += 1) await live.call('requestCode', { email });
  expect(await verdictOf(live.call('requestCode', { email }))).toBe('too-many-codes');
  const right = await live.lastCodeFor(email);
  const wrong = [...'123456'].map((digit) => digit.repeat(6)).filter((code) => code !== right);
  for (const [index, code] of wrong.entries()) {
    expect(await verdictOf(live.call('verifyCode', { email, code }))).toBe(
      index < 4 ? 'code-invalid' : 'code-locked',
    );
  }
  expect(await live.mailsTo(email)).toHaveLength(5);
});
