// In a browser expo-localization reports neither of these.
type WeekInfo = { firstDay: number };

const { locale: tag, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

export const uses24HourClock = () => !hour12;

/** 1 (Monday) to 7. Firefox doesn't tell. */
export function firstWeekday(): number {
  const locale: Intl.Locale & { getWeekInfo?: () => WeekInfo } = new Intl.Locale(tag);
  return locale.getWeekInfo?.().firstDay ?? 1;
}
