import { dateAt } from '@/domain/accounts/account';
import { type Intent, photoOf } from '@/domain/actions';
import { payloadsOf } from '@/domain/actions/payloadsOf';
import type { Commitment } from '@/domain/commitments/commitment';
import { missCount } from '@/domain/commitments/week';
import { latestTerms } from '@/domain/recurrence/rule';
import { paths } from '@/domain/store/paths';
import { rulesOf } from '@/domain/store/queries';
import type { LedgerEntry } from '@/domain/streaks/ledger';
import { streakOf, streakOn } from '@/domain/streaks/streak';

import type { Device } from './device';
import { ANN, type MemoryServer } from './memoryServer';

/** The texts and photos in a value. */
const contentOf = (value: unknown): string[] => JSON.stringify(value)?.match(/text\d+|ann_0{8}[\d-]+/g) ?? [];

function totals(entries: Omit<LedgerEntry, 'memberId'>[]) {
  const sums: Record<string, number> = {};
  for (const { date, figure, amount } of entries)
    sums[`${date} ${figure}`] = (sums[`${date} ${figure}`] ?? 0) + amount;
  return Object.entries(sums)
    .filter(([, sum]) => sum !== 0)
    .sort()
    .join('; ');
}

/** Notes what Ann typed and was shown, and holds every state of the server to it. */
export function watchPromises(server: MemoryServer) {
  const broken = new Set<string>();
  const known = new Set<string>();
  /** Written as private, and not knowingly shared since. */
  const secret = new Set<string>();
  /** Written on that device, and neither stored yet nor taken back. */
  const owed = new Map<string, Device>();
  const commentBodies = new Map<string, string>();
  const completions: { device: Device; payload: Intent<'complete'>['payload'] }[] = [];
  const madePrivate = new Set<string>();
  const madeShared = new Set<string>();
  const takenDown = new Set<string>();

  const contentShown = (commitment: Commitment) =>
    contentOf([commitment, Object.keys(commitment.commentAuthors ?? {}).map((id) => commentBodies.get(id))]);
  const contentOn = (device: Device) => [
    device.commitments().flatMap(contentShown),
    contentOf(device.rules().map(latestTerms)),
  ];

  server.onCommit(() => {
    for (const seen of contentOf(server.seenByPeer())) if (secret.has(seen)) broken.add(`leaked: ${seen}`);
    if (owed.size === 0) return;
    const comments = server.list({ from: paths.comments('*'), collectionGroup: true, limit: Infinity });
    const stored = [
      server.all(paths.commitments),
      server.all(paths.focusSessions),
      server.list(rulesOf(ANN.id)),
      comments,
    ];
    for (const kept of contentOf(stored)) owed.delete(kept);
  });

  function audienceOf({ kind, payload }: Intent) {
    if (kind === 'create' || kind === 'saveRoutine') return payload.terms.visibility;
    if (kind === 'edit') return payload.changes.visibility ?? payload.commitment.visibility;
    if (kind === 'complete') return payload.commitment.visibility;
    return kind === 'comment' ? payload.post.visibility : 'private';
  }

  function noteChangeOfAudience(device: Device, { kind, payload }: Intent) {
    if (
      kind === 'saveRoutine' &&
      payload.shown?.visibility === 'private' &&
      payload.terms.visibility === 'peers'
    ) {
      contentOf(payload.terms).forEach((shared) => secret.delete(shared));
    }
    if (kind !== 'edit' && kind !== 'delete') return;
    const { id } = payload.commitment;
    const audience = kind === 'edit' ? payload.changes.visibility : 'nobody';
    if (audience === 'peers') {
      madeShared.add(id);
      contentShown({
        ...(payload.commitment as Commitment),
        ...(kind === 'edit' && payload.changes),
      }).forEach((shared) => secret.delete(shared));
    } else if (audience) {
      if (audience === 'private') madePrivate.add(id);
      // What is taken back before it has left the device was never shared.
      const unsent = payloadsOf(
        device.waiting().filter(({ sent }) => !sent),
        'create',
      );
      contentOf(unsent.find(({ commitmentId }) => commitmentId === id)).forEach((hidden) =>
        secret.add(hidden),
      );
    }
  }

  function checkCompletions() {
    for (const { device, payload } of completions) {
      const { completionId, caption, context, photo, commitment: shown } = payload;
      if (payloadsOf(device.notSent(), 'complete').some((kept) => kept.completionId === completionId))
        continue;
      const done = server.all(paths.commitments).find(({ completion }) => completion?.id === completionId);
      const isWhole = contentOf([caption, context, photo]).every(
        (part) => contentOf(done).includes(part) !== takenDown.has(part),
      );
      if (done?.state !== 'done' || !isWhole) broken.add(`shown as done, and is not: ${caption}`);
      else if (shown.visibility === 'private' && done.visibility !== 'private') {
        broken.add(`done in private, and is shared: ${caption}`);
      }
    }
  }

  function recount() {
    const commitments = server.all(paths.commitments);
    const outcomes = commitments.flatMap(({ state, resolvedAt, week }) =>
      state === 'open'
        ? []
        : {
            date: dateAt(ANN, resolvedAt!),
            figure: state,
            amount: state === 'done' ? 1 : missCount({ week }),
          },
    );
    const focused = server
      .all(paths.focusSessions)
      .filter(({ state }) => state === 'finished')
      .map(({ endedAt, plannedMinutes: amount }) => ({
        date: dateAt(ANN, endedAt!),
        figure: 'focusMinutes' as const,
        amount,
      }));
    const [kept, counted] = [totals(server.ledger), totals([...outcomes, ...focused])];
    if (kept !== counted) broken.add(`the ledger has ${kept}, and a recount ${counted}`);

    const today = dateAt(ANN, Date.now());
    const dates = outcomes.filter(({ figure }) => figure === 'done').map(({ date }) => date);
    const streaks = [streakOn(server.member().streak, today), streakOf(dates, today)].map((streak) =>
      JSON.stringify(streak),
    );
    if (streaks[0] !== streaks[1]) broken.add(`the streak is ${streaks[0]}, and a recount ${streaks[1]}`);
  }

  return {
    /** Rejects, promising nothing, if the device refuses at once. */
    async tap(device: Device, intent: Intent) {
      const before = contentOn(device);
      await device.sync.queue.add(intent);

      if (intent.kind === 'comment') commentBodies.set(intent.payload.commentId, intent.payload.body);
      if (intent.kind === 'removePhoto') takenDown.add(intent.payload.photoKey);
      if (intent.kind === 'complete') completions.push({ device, payload: intent.payload });
      for (const written of contentOf(intent).filter((content) => !known.has(content))) {
        known.add(written);
        owed.set(written, device);
        if (audienceOf(intent) === 'private') secret.add(written);
      }
      noteChangeOfAudience(device, intent);
      // What she has replaced or deleted is no loss.
      contentOn(device).forEach((after, list) => {
        for (const content of before[list]!) if (!after.includes(content)) owed.delete(content);
      });
    },
    /** The promises that were broken. Ask once the devices have had time to sync. */
    broken(devices: Device[]) {
      for (const [content, device] of owed) {
        if (!contentOf(device.notSent()).includes(content)) broken.add(`lost: ${content}`);
      }
      for (const id of madePrivate) {
        if (!madeShared.has(id) && server.commitment({ id })?.visibility === 'peers')
          broken.add(`made private, and is shared: ${id}`);
      }
      const summary = (commitments: Commitment[]) =>
        commitments.map((one) => [one.id, one.state, one.visibility, one.title, one.commentCount].join());
      for (const device of devices) {
        for (const { kind } of device.waiting()) broken.add(`still waiting: ${kind}`);
        for (const error of device.crashReports) broken.add(`crashed: ${error}`);
        for (const photo of device.notSent().map(photoOf)) {
          if (photo && !device.photos.has(photo.key)) broken.add(`lost: ${photo.key}`);
        }
        const [shown, stored] = [summary(device.commitments()), summary(server.all(paths.commitments))];
        for (const item of shown) if (!stored.includes(item)) broken.add(`shown, and not stored: ${item}`);
        for (const item of stored) if (!shown.includes(item)) broken.add(`stored, and not shown: ${item}`);
      }
      checkCompletions();
      recount();
      return [...broken];
    },
  };
}
