import { randomUUID } from 'node:crypto';

import { expect, type Locator } from '@playwright/test';

import type { Member } from '@/dev/seed/actions';
import type { Days } from '@/domain/accounts/insights';
import { type Completion, doneFields } from '@/domain/commitments/commitment';
import { paths } from '@/domain/store/paths';
import { latestMilestone } from '@/domain/streaks/milestones';
import { NO_STREAK, sharedStreak, withCountedDate } from '@/domain/streaks/streak';
import { dayStart, HOUR, type LocalDate, localDate, MINUTE } from '@/domain/time';

import { sampleCommitment } from './domainSamples';
import { storeAll } from './feed';
import { greyJpeg } from './jpeg';
import type { Live } from './live';
import { mediaAs, newPhotoKey } from './photos';

// The live server believes no date more than a day back, so a member's past is stored directly.

export const todayOf = ({ timezone }: Member) => localDate(Date.now(), timezone);

/** The streak as it stood on the last of these dates, with its milestones already seen. */
export async function giveStreak(live: Live, { id, timezone }: Member, dates: LocalDate[]) {
  const streak = dates.reduce(withCountedDate, NO_STREAK);
  const last = dates.at(-1)!;
  await live.update(paths.settings.doc(id), { celebrated: latestMilestone(streak, last) });
  await live.update(paths.accounts.doc(id), { streak, createdAt: dayStart(dates[0]!, timezone) });
  await live.set(paths.streaks.doc(id), sharedStreak(id, streak, last, timezone));
  const days = dates.map((date) => ({ id: `${id}_${date}`, userId: id, date, completions: 1 }));
  await storeAll(live, paths.streakDays, days);
}

export async function giveLedger(live: Live, member: Member, all: Days) {
  for (const id of new Set(Object.keys(all).map((date) => date.slice(0, 4)))) {
    const days = Object.fromEntries(Object.entries(all).filter(([date]) => date.startsWith(id)));
    await live.set(paths.ledger(member.id).doc(id), { id, days });
  }
}

type PastCompletion = { title: string; completedAt: number };

function doneCommitment(member: Member, { title, completedAt }: PastCompletion) {
  const completion: Completion = {
    id: randomUUID(),
    caption: '',
    context: '',
    photo: null,
    focusSessionId: null,
    focusMinutes: null,
    completedAt,
    date: localDate(completedAt, member.timezone),
    syncedLate: false,
  };
  const times = { createdAt: completedAt - HOUR, deadline: completedAt + MINUTE };
  return sampleCommitment({
    id: randomUUID(),
    ownerId: member.id,
    title,
    ...times,
    ...doneFields(completion),
  });
}

export const givePastCompletions = (live: Live, member: Member, past: PastCompletion[]) =>
  storeAll(
    live,
    paths.commitments,
    past.map((one) => doneCommitment(member, one)),
  );

/** Completes a new commitment now, through the server. */
export async function completeWithPhoto(live: Live, member: Member, title: string, bytes = greyJpeg()) {
  const photoKey = newPhotoKey(member);
  const commitment = await live.addCommitment(member, { title });
  await mediaAs(live, member).put(photoKey, bytes);
  await live.complete(commitment, { photoKey });
  return { commitment, photoKey, bytes };
}

export const scrollUntil = (target: Locator) =>
  expect(async () => {
    await target.page().mouse.move(160, 320);
    await target.page().mouse.wheel(0, 600);
    await expect(target).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
