import { localDate, localTime } from '../time';
import { asOf, type Commitment } from './commitment';

/** Without it, Excel reads UTF-8 as the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Spreadsheets look past leading blanks, and East Asian ones accept the full-width signs. */
const FORMULA_START = /^[\s\0-\x1F]*[=+\-@＝＋－＠]/;

const cell = (text: string) => `"${FORMULA_START.test(text) ? "'" : ''}${text.replaceAll('"', '""')}"`;

const yesOrNo = (truth: unknown) => (truth ? 'yes' : 'no');

export const archivedPhotoPath = (key: string) => `photos/${key}.jpg`;

function columnsIn(zone: string): Record<string, (commitment: Commitment) => string | undefined> {
  const local = (instant: number) => `${localDate(instant, zone)} ${localTime(instant, zone)}`;
  return {
    Title: ({ title }) => title,
    State: ({ state }) => state,
    Deadline: ({ deadline }) => local(deadline),
    Completed: ({ completion }) => (completion ? local(completion.completedAt) : ''),
    Created: ({ createdAt }) => local(createdAt),
    'Time zone': () => zone,
    Visibility: ({ visibility }) => visibility,
    Recurring: ({ recurringId }) => yesOrNo(recurringId),
    'Requires proof': ({ requiresProof }) => yesOrNo(requiresProof),
    Note: ({ note }) => note,
    Caption: ({ completion }) => completion?.caption,
    Context: ({ completion }) => completion?.context,
    'Focus minutes': ({ completion }) => completion?.focusMinutes?.toString(),
    Photo: ({ completion }) => (completion?.photo ? archivedPhotoPath(completion.photo.key) : ''),
    Id: ({ id }) => id,
  };
}

/** RFC 4180, in order of deadline, with times on the zone's clock. */
export function commitmentsCsv(commitments: Commitment[], zone: string, now: number): string {
  const columns = columnsIn(zone);
  const rows = commitments
    .map((commitment) => asOf(commitment, now))
    .sort((a, b) => a.deadline - b.deadline)
    .map((commitment) => Object.values(columns).map((read) => read(commitment) ?? ''));
  return (
    BYTE_ORDER_MARK + [Object.keys(columns), ...rows].map((row) => `${row.map(cell).join(',')}\r\n`).join('')
  );
}
