import { accountsModule } from './modules/accounts';
import { noteVisit } from './modules/accounts/settings';
import { actionsModule } from './modules/actions';
import { challengesModule } from './modules/challenges';
import { deletionModule } from './modules/deletion';
import { exportsModule } from './modules/exports';
import { groupsModule } from './modules/groups';
import { joiningModule } from './modules/joining';
import { mailModule } from './modules/mail';
import { migrationModule } from './modules/migration';
import { nudgesModule } from './modules/nudges';
import { outcomesModule } from './modules/outcomes';
import { peersModule } from './modules/peers';
import { photosModule } from './modules/photos';
import { recurringModule } from './modules/recurring';
import { remindersModule } from './modules/reminders';
import { safetyModule } from './modules/safety';
import { signInModule } from './modules/signIn';
import { streaksModule } from './modules/streaks';
import { commandRunner } from './platform/commands';
import type { ServerContext } from './platform/context';
import { runSteps } from './platform/jobs';
import type { JobStep } from './platform/module';

// The modules' commands and job steps, each listed once.

const handlers = {
  ...accountsModule.commands,
  ...peersModule.commands,
  ...safetyModule.commands,
  ...nudgesModule.commands,
  ...actionsModule.commands,
  ...photosModule.commands,
  ...recurringModule.commands,
  ...groupsModule.commands,
  ...joiningModule.commands,
  ...challengesModule.commands,
  ...deletionModule.commands,
  ...exportsModule.commands,
};

export const runCommand = commandRunner(handlers, noteVisit);

const { deadlines, threadSweeps } = outcomesModule.minuteSteps;
const { inactivityReminders, clearOldNotices } = remindersModule.hourlySteps;

/** The most urgent first. A streak says when it lapses, so nobody waits for its reset. */
const minuteSteps: Record<string, JobStep> = {
  deadlines,
  ...recurringModule.minuteSteps,
  ...remindersModule.minuteSteps,
  ...challengesModule.minuteSteps,
  ...streaksModule.minuteSteps,
  ...migrationModule.minuteSteps,
  threadSweeps,
  ...deletionModule.minuteSteps,
};

const hourlySteps: Record<string, JobStep> = {
  ...safetyModule.hourlySteps,
  inactivityReminders,
  ...signInModule.hourlySteps,
  ...photosModule.hourlySteps,
  ...recurringModule.hourlySteps,
  clearOldNotices,
};

export const runMinuteJob = (ctx: ServerContext, shard?: number) => runSteps(minuteSteps, ctx, shard);

export const runMailJob = (ctx: ServerContext) => runSteps(mailModule.mailSteps, ctx);

export const runHourlyJob = (ctx: ServerContext, shard?: number) => runSteps(hourlySteps, ctx, shard);
