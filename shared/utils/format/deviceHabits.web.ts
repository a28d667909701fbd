// In a browser expo-localization reports neither of these.
type WeekInfo = { firstDay: number };

const { locale: tag, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
const locale: Intl.Locale & { getWeekInfo?: () => WeekInfo } = new Intl.Locale(tag);

export const uses24HourClock = () => !hour12;

/** 1 (Monday) to 7. Firefox doesn't tell. */
export const firstWeekday = (): number => locale.getWeekInfo?.().firstDay ?? 1;
