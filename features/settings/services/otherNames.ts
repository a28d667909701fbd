/** What people type for a country, by its code, where the zone database has another name. */
export const COUNTRY_NAMES: Record<string, string> = {
  AE: 'UAE',
  BR: 'Brasil',
  CI: 'Côte d’Ivoire',
  CZ: 'Czech Republic',
  DE: 'Deutschland',
  ES: 'España',
  GB: 'UK, Great Britain, England, Scotland, Wales, Northern Ireland',
  NL: 'Holland',
  US: 'USA, United States of America',
};

/**
 * In countries with several zones, those where most people live, which win a tie. The database has only the
 * four largest cities of a zone, so these are the other names that people type.
 */
export const PLACE_NAMES: Record<string, string> = {
  'America/Anchorage': 'Alaska',
  'America/Chicago': 'Texas, Illinois, Minnesota, Austin, Dallas, Minneapolis, Nashville, New Orleans',
  'America/Denver': 'Colorado, Utah, New Mexico, Salt Lake City',
  'America/Guayaquil': 'Quito',
  'America/Los_Angeles':
    'California, Oregon, Nevada, Washington State, San Francisco, Seattle, Portland, Las Vegas, LA',
  'America/New_York': 'Florida, Massachusetts, Ohio, Washington DC, Boston, Miami, Atlanta, NYC',
  'America/Santiago': 'Valparaíso',
  'America/Sao_Paulo': 'Rio, Brasília',
  'America/Toronto': 'Ontario, Quebec',
  'America/Vancouver': 'British Columbia',
  'Asia/Kolkata': 'New Delhi, Bangalore, Bombay, Chennai, Pune',
  'Australia/Sydney': 'Canberra, New South Wales',
  'Europe/Berlin': 'München, Cologne, Frankfurt',
  'Europe/Lisbon': 'Lisboa',
  'Europe/Madrid': 'Mallorca, Málaga',
  'Europe/Moscow': 'St Petersburg',
  'Pacific/Honolulu': 'Hawaii, Maui',
};
