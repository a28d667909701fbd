import database from '@vvo/tzdb/raw-time-zones.json';

import { fold } from '@/domain/input/fold';
import { cleanIdentifier } from '@/domain/input/text';
import { isZone, MINUTE, zoneOffset } from '@/domain/time';
import { currentZoneName } from '@/domain/time/zoneNames';

import { COUNTRY_NAMES, PLACE_NAMES } from './otherNames';
import { cityOf } from './zoneWords';

export type ZoneChoice = { zone: string; places: string };

/** Summer time moves no clock further than this from its standard offset. */
const WIDEST_SHIFT_MINUTES = 120;

const ENTRIES = [
  ...database.map((entry) => {
    const zone = currentZoneName(entry.name);
    return {
      zone,
      covers: entry.group,
      places: `${entry.countryName} · ${entry.alternativeName}`,
      standardOffset: entry.rawOffsetInMinutes,
      names: [
        cityOf(zone),
        ...entry.mainCities,
        ...entry.group,
        entry.countryName,
        entry.countryCode,
        entry.continentName,
        entry.alternativeName,
        entry.alternativeName.replace(/ Time$/, ''),
        entry.abbreviation,
        entry.dstAbbreviation ?? '',
        ...(COUNTRY_NAMES[entry.countryCode]?.split(',') ?? []),
        ...(PLACE_NAMES[zone]?.split(',') ?? []),
      ].map(fold),
    };
  }),
  {
    zone: 'UTC',
    covers: ['UTC', 'Etc/UTC'],
    places: 'Coordinated Universal Time',
    standardOffset: 0,
    names: ['utc', 'etc utc', 'gmt', 'coordinated universal time'],
  },
].sort((a, b) => (cityOf(a.zone) < cityOf(b.zone) ? -1 : 1));

/** Minutes, from "UTC+5:30", "gmt -8", "+0530" or "+5.5". */
function typedOffset(query: string) {
  const [, sign, hours, minutes = 0, fraction = 0] =
    /^(?:utc|gmt)?([+\-−–]?)(\d\d?)(?:[:.]?(00|30|45)|[.,](5|75)|[:.]\d?)?$/.exec(
      cleanIdentifier(query).replace(/\s/g, ''),
    ) ?? [];
  if (hours === undefined) return null;
  return (sign && sign !== '+' ? -1 : 1) * (Number(`${hours}.${fraction}`) * 60 + Number(minutes));
}

const atOffset = (minutes: number, now: number) =>
  ENTRIES.filter(
    ({ zone, standardOffset }) =>
      // Asking the engine about every zone is slow on a phone.
      Math.abs(standardOffset - minutes) <= WIDEST_SHIFT_MINUTES &&
      isZone(zone) &&
      zoneOffset(now, zone) === minutes * MINUTE,
  );

/** What people add to a zone's name, as in "Pacific Standard Time". */
const FILLERS = ['standard', 'daylight', 'summer', 'time'];

function named(typed: string) {
  const words = typed.split(' ').filter((word) => !FILLERS.includes(word));
  const phrase = words.join(' ');
  const fit = ({ zone, names }: (typeof ENTRIES)[number]) =>
    4 * Number(names.includes(phrase)) +
    2 * Number(names[0]?.startsWith(phrase)) +
    Number(zone in PLACE_NAMES);
  return ENTRIES.filter(({ names }) =>
    words.every((word) =>
      names.some((name) => ` ${name}`.includes(` ${word}`) || name.replace(/ /g, '') === word),
    ),
  ).sort((a, b) => fit(b) - fit(a));
}

/** The zones of a city, region, country or offset, best first. With no query it gives all, from `pinned` on. */
export function findZones(query: string, now: number, pinned: string[] = []): ZoneChoice[] {
  const offset = typedOffset(query);
  if (offset !== null) return atOffset(offset, now);
  if (fold(query)) return named(fold(query));
  return [
    ...pinned.map((zone) => ({
      zone,
      places: ENTRIES.find(({ covers }) => covers.includes(zone))?.places ?? '',
    })),
    ...ENTRIES.filter(({ zone }) => !pinned.includes(zone)),
  ];
}
