import { placeOf, type ReminderText } from '@/domain/notices';

/** A reminder's title holds none of the member's own words, so they never reach a header. */
export const reminderMail = (reminder: ReminderText, webUrl: string) => ({
  subject: `Upheld: ${reminder.title}`,
  text: [
    `${reminder.title}\n${reminder.body}`,
    `Open Upheld: ${webUrl}${placeOf(reminder)}`,
    `You asked for reminders by e-mail. To stop them, go to ${webUrl}/settings`,
  ].join('\n\n'),
});
