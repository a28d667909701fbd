import { withdrawPhoto } from '@/domain/actions/effects';
import { takePhotoDown } from '@/domain/actions/removePhoto';
import { removeComment } from '@/domain/actions/uncomment';
import { type ChangeSet, withChanges } from '@/domain/store/changeSet';
import { paths } from '@/domain/store/paths';
import { finishRemovals } from '@/functions/src/modules/photos/loosePhotos';
import { type Report, reports } from '@/functions/src/modules/safety/reports';
import { runChangeSet } from '@/functions/src/platform/runChangeSet';
import { pagesOf, type Reader, reader, transact, type Writer } from '@/functions/src/platform/store';

import { HOW_TO_APPEAL, type OperatorContext, record, tell } from './context';
import { everyOccurrenceOf } from './queries';

/** What can be removed of each kind of reported thing. */
export const PARTS = {
  comment: ['comment'],
  post: ['photo', 'caption', 'title'],
  person: ['photo', 'name'],
};

const WITHOUT_TITLE = { title: 'Removed by Upheld', note: '' };

export async function requireReport(read: Reader, id: string) {
  const report = /^[\w-]+$/.test(id) && (await read.get(reports.doc(id)));
  if (!report) throw new Error(`There is no open report ${id}.`);
  return report;
}

function removeFromPost(docs: ChangeSet, id: string, parts: string[], now: number) {
  if (parts.includes('photo')) takePhotoDown(docs, id, now);
  const path = paths.commitments.doc(id);
  if (parts.includes('title')) docs.update(path, WITHOUT_TITLE);

  const stored = docs.get(path)?.completion;
  if (!stored || !parts.includes('caption')) return;
  const completion = { ...stored, caption: '', context: '' };
  docs.update(path, { completion });
  docs.set(paths.completions(id).doc(completion.id), completion);
}

/** A name or photo that the member has changed since the report stays. */
function removeFromProfile(docs: ChangeSet, { reportedId, content }: Report, parts: string[], now: number) {
  const path = paths.profiles.doc(reportedId);
  const profile = docs.get(path);
  if (!profile) return;
  if (parts.includes('name') && profile.displayName === content.displayName) {
    docs.update(path, { displayName: profile.handle });
  }
  if (parts.includes('photo') && profile.avatarKey && profile.avatarKey === content.avatarKey) {
    withdrawPhoto(docs, profile.avatarKey, now);
    docs.update(path, { avatarKey: null, smallAvatar: null });
  }
}

/** An occurrence has its rule's title, which its other days show too. The rule goes first, so it makes no more. */
async function removeRepeatedTitle({ db }: OperatorContext, commitmentId: string, { content }: Report) {
  const post = await reader(db).get(paths.commitments.doc(commitmentId));
  if (!post?.recurringId) return;
  const { ownerId, groupId, recurringId } = post;
  const isReported = ({ title }: { title: string }) => title === content.title;

  const rulePath = paths.recurring({ holderId: groupId ?? ownerId, groupId }).doc(recurringId);
  await transact(db, async (tx) => {
    const rule = await tx.get(rulePath);
    const versions = rule?.versions.map((terms) =>
      isReported(terms) ? { ...terms, ...WITHOUT_TITLE } : terms,
    );
    if (versions) tx.update(rulePath, { versions });
  });
  for await (const page of pagesOf(db, everyOccurrenceOf(recurringId))) {
    await Promise.all(
      page.filter((doc) => isReported(doc.data())).map(({ ref }) => ref.update(WITHOUT_TITLE)),
    );
  }
}

function close(tx: Writer, ctx: OperatorContext, { id, reporterId }: Report, wasActedOn: boolean) {
  tx.remove(reports.doc(id));
  tell(tx, ctx, { memberId: reporterId }, 'we have reviewed your report', [
    wasActedOn
      ? 'Thank you for your report. What you reported broke our terms, and we have acted on it.'
      : 'Thank you for your report. We looked at it, and found nothing to remove.',
    'You can block anyone from the menu on their profile, post or comment.',
  ]);
}

export const dismissReport = (ctx: OperatorContext, id: string, reason: string) =>
  transact(ctx.db, async (tx) => {
    const report = await requireReport(tx, id);
    const reported = await tx.get(paths.access.doc(report.reportedId));
    close(tx, ctx, report, Boolean(reported?.suspension));
    record(tx, ctx, { act: 'dismiss', memberId: report.reportedId, reason });
  });

/** The outcome of a post stands, whatever is removed from it. */
export async function removeReported(ctx: OperatorContext, id: string, parts: string[], reason: string) {
  const report = await requireReport(reader(ctx.db), id);
  const { target, reportedId: memberId } = report;
  const choices = PARTS[target.kind];
  if (parts.length === 0 || parts.some((part) => !choices.includes(part))) {
    throw new Error(`Name what to remove of this ${target.kind}: ${choices.join(', ')}.`);
  }
  if (target.kind === 'post' && parts.includes('title'))
    await removeRepeatedTitle(ctx, target.commitmentId, report);

  const changes = await transact(ctx.db, async (tx) => {
    // Another operator may have decided it meanwhile.
    await requireReport(tx, id);
    const { changes } = await runChangeSet(tx, (docs) => {
      if (target.kind === 'comment') removeComment(docs, target.commitmentId, target.commentId);
      else if (target.kind === 'post') removeFromPost(docs, target.commitmentId, parts, ctx.now);
      else removeFromProfile(docs, report, parts, ctx.now);
    });
    close(tx, ctx, report, true);
    record(tx, ctx, { act: 'remove', memberId, parts, reason });

    const listed = new Intl.ListFormat('en').format(parts);
    const what = {
      comment: 'one of your comments',
      post: `the ${listed} of one of your posts`,
      person: `your profile's ${listed}`,
    }[target.kind];
    tell(tx, ctx, { memberId }, 'we removed something of yours', [
      `We removed ${what}, for breaking our terms of use.`,
      `The reason: ${reason}`,
      HOW_TO_APPEAL,
    ]);
    return changes;
  });
  const withdrawn = withChanges([], changes, { from: paths.loosePhotos }).map(({ id }) => id);
  await finishRemovals(ctx, withdrawn);
}
