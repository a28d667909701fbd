import type { ServerContext } from '../../platform/context';
import { forEachDue } from '../../platform/jobs';
import type { JobStep } from '../../platform/module';
import { queueMail } from '../../platform/outbox';
import { transact, type Writer } from '../../platform/store';
import { unmailedReports } from './queries';
import { type Report, reports } from './reports';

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

export function mailReport(write: Writer, { services, now }: ServerContext, report: Report) {
  const { id, target, reason, personIds } = report;
  const words = { subject: `Upheld: a ${target.kind} was reported (${reason})`, text: reportText(report) };
  queueMail(write, { id: `report_${id}`, to: { address: services.operatorEmail }, personIds, ...words }, now);
}

/** Moves the reports that format 1 left unmailed into the outbox. */
export const mailWaitingReports: JobStep = (ctx) =>
  forEachDue(ctx, unmailedReports(ctx.now), ({ id }) =>
    transact(ctx.db, async (tx) => {
      const report = await tx.get(reports.doc(id));
      if (!report?.mailDueAt) return;
      mailReport(tx, ctx, report);
      tx.update(reports.doc(id), { mailDueAt: null });
    }),
  );
