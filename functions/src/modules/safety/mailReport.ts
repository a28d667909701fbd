import { MINUTE } from '@/domain/time';

import type { ServerContext } from '../../platform/context';
import { forEachDue } from '../../platform/jobs';
import type { JobStep } from '../../platform/module';
import { transact } from '../../platform/store';
import { unmailedReports } from './queries';
import { type Report, reports } from './reports';

const RETRY_AFTER = 10 * MINUTE;

/** Further lines of a value are indented, so a member's text can't pose as a field. */
const listed = (fields: Record<string, string | null>) =>
  Object.entries(fields)
    .flatMap(([name, value]) => (value ? `${name}: ${value.replace(/\r\n?|\n/g, '\n    ')}` : []))
    .join('\n');

const reportText = ({ id, reporterId, reportedId, reason, details, target, content }: Report) =>
  [
    listed({ report: id, reporterId, reason, details }),
    listed({ reportedId, ...target }),
    listed(content),
  ].join('\n\n');

export async function mailReport({ db, services, now }: ServerContext, id: string) {
  const claimed = await transact(db, async (tx) => {
    const report = await tx.get(reports.doc(id));
    if (!report || report.mailDueAt === null || report.mailDueAt > now) return null;
    tx.update(reports.doc(id), { mailDueAt: now + RETRY_AFTER });
    return report;
  });
  if (!claimed) return;

  await services.mailer.send({
    to: services.operatorEmail,
    subject: `Upheld: a ${claimed.target.kind} was reported (${claimed.reason})`,
    text: reportText(claimed),
  });
  await db.doc(reports.doc(id)).update({ mailDueAt: null });
}

export const mailWaitingReports: JobStep = (ctx) =>
  forEachDue(ctx, unmailedReports(ctx.now), ({ id }) => mailReport(ctx, id));
