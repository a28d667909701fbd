import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';

import { requiredText } from '@/domain/input/fields';
import { TEXT_LIMITS } from '@/domain/input/limits';
import { parseInput } from '@/domain/input/parse';
import { paths } from '@/domain/store/paths';
import { pagesOf, reader } from '@/functions/src/platform/store';

import { readArguments } from '../tool';
import { accountsWithoutSignIn, orderDeletion, requireMemberId, restore, suspend } from './accounts';
import type { OperatorContext, Project } from './context';
import { latestDecisions, oldestReports } from './queries';
import { dismissReport, PARTS, removeReported, requireReport } from './reports';

const USAGE = `Usage: npm run operator -- --project <id> <command>

  reports                                 List the open reports, oldest first
  show <report>                           Show one, and save its pictures to files
  dismiss <report> --reason <text>        Close it, and remove nothing
  remove <report> <part>… --reason <text> Close it, and remove the comment, photo, caption, title or name
  suspend <member> --reason <text>        A member is an @handle, an e-mail address or an id
  restore <member> --reason <text>        End a suspension
  delete <member> --reason <text> --yes   Delete an account for good
  purge-deleted --yes                     After a restore from backup, delete again what was deleted since
  log                                     List the latest acts`;

const minuteOf = (instant: number) => `${new Date(instant).toISOString().slice(0, 16)}Z`;

/** A deleted member has only an id. */
async function nameOf({ db }: Project, id: string) {
  const profile = await reader(db).get(paths.profiles.doc(id));
  return profile ? `@${profile.handle}` : id;
}

async function listReports(project: Project) {
  let count = 0;
  for await (const page of pagesOf(project.db, oldestReports())) {
    const lines = page.map(async (doc) => {
      const { id, createdAt, target, reportedId, reason } = doc.data();
      return [id, minuteOf(createdAt), reason, target.kind, await nameOf(project, reportedId)].join('  ');
    });
    console.log((await Promise.all(lines)).join('\n'));
    count += page.length;
  }
  console.log(`Open reports: ${count}`);
}

/** A member's device made the rendition, so it need not show what the photo does. */
async function savePhoto({ db, services }: Project, key: string) {
  const photo = await services.media.get(key);
  if (!photo) return { photo: 'no longer stored' };
  const rendition = await reader(db).get(paths.renditions.doc(key));
  // Only the operator can open this folder.
  const folder = await mkdtemp(join(tmpdir(), 'upheld-report-'));
  const save = (name: string, bytes: Uint8Array) =>
    writeFile(join(folder, name), bytes).then(() => join(folder, name));
  return {
    photo: await save('photo.jpg', photo),
    ...(rendition && { shownInLists: await save('shown-in-lists.jpg', rendition.bytes) }),
  };
}

async function showReport(project: Project, id: string) {
  const report = await requireReport(reader(project.db), id);
  const { createdAt, reason, details, target } = report;
  const { photoKey, avatarKey, ...words } = report.content;
  const key = photoKey ?? avatarKey;
  // As an object's strings, a member's words are quoted and can't steer the terminal.
  console.log({
    at: minuteOf(createdAt),
    reporter: await nameOf(project, report.reporterId),
    reason,
    details,
    reported: await nameOf(project, report.reportedId),
    [target.kind]: words,
    ...(key && (await savePhoto(project, key))),
    removable: PARTS[target.kind],
  });
}

async function listDecisions(project: Project) {
  const lines = (await reader(project.db).list(latestDecisions())).map(
    async ({ createdAt, by, act, parts, memberId, reason }) =>
      [minuteOf(createdAt), by, [act, ...parts].join(' '), await nameOf(project, memberId), reason].join(
        '  ',
      ),
  );
  console.log((await Promise.all(lines)).join('\n') || 'Nothing has been recorded.');
}

async function purgeDeleted(ctx: OperatorContext, isConfirmed: boolean) {
  const ids = await accountsWithoutSignIn(ctx);
  console.log(`Accounts whose sign-in is gone: ${ids.length}`);
  if (ids.length > 0 && !isConfirmed) throw new Error('Add --yes to delete them for good.');
  for (const id of ids) await orderDeletion(ctx, id, 'It was deleted after the restored backup was made.');
}

/** Runs the command that the process was started with. */
export async function runOperator(connect: (projectId: string) => Project) {
  const { projectId, values, positionals } = readArguments(USAGE, {
    reason: { type: 'string' },
    yes: { type: 'boolean', default: false },
  });
  const [command, subject, ...parts] = positionals;
  const ctx = { ...connect(projectId), now: Date.now(), by: userInfo().username };

  function reason() {
    if (!values.reason) throw new Error('Say why with --reason.');
    return parseInput(requiredText('reason', TEXT_LIMITS.reportDetails), values.reason);
  }

  if (command === 'reports') return listReports(ctx);
  if (command === 'log') return listDecisions(ctx);
  if (command === 'purge-deleted') return purgeDeleted(ctx, values.yes);
  // Spare words are most likely a reason without its quotes, of which the member would get only the first.
  if (!subject || (parts.length > 0 && command !== 'remove')) throw new Error(USAGE);

  switch (command) {
    case 'show':
      return showReport(ctx, subject);
    case 'dismiss':
      await dismissReport(ctx, subject, reason());
      return console.log('Dismissed. The reporter will be mailed.');
    case 'remove':
      await removeReported(ctx, subject, parts, reason());
      return console.log('Removed. The member and the reporter will be mailed.');
    case 'suspend':
      await suspend(ctx, await requireMemberId(ctx, subject), reason());
      return console.log('Suspended. The member will be mailed.');
    case 'restore':
      await restore(ctx, await requireMemberId(ctx, subject), reason());
      return console.log('Restored. The member will be mailed.');
    case 'delete': {
      const [id, why] = [await requireMemberId(ctx, subject), reason()];
      if (!values.yes) throw new Error(`Add --yes to delete ${await nameOf(ctx, id)} for good.`);
      await orderDeletion(ctx, id, why);
      return console.log('The minute job will delete the account, and its address will be mailed.');
    }
    default:
      throw new Error(USAGE);
  }
}
