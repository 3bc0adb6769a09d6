/** GSM phones route this number to the local emergency service in most countries. */
const DEFAULT_EMERGENCY_NUMBER = '112';

/** ISO 3166-1 regions whose general number, or else police number, is not 112. */
const REGION_CODES_BY_NUMBER: Record<string, string> = {
  '000': 'AU CC CX NF',
  '100': 'IL NP',
  '110': 'BO CN GT IR JP TW',
  '105': 'PE',
  '111': 'NZ',
  '113': 'VN',
  '118': 'NI',
  '119': 'JM LK MV',
  '122': 'EG',
  '123': 'CO',
  '133': 'CL',
  '15': 'PK',
  '19': 'MA',
  '190': 'BR',
  '191': 'TH',
  '197': 'TN',
  '911': 'AR AS BM BS BZ CA CR DO EC GU HN JO KY MP MX PA PH PR PY SA SV US UY VE VI',
  '999': 'AE BD BH GB GG HK IM JE KE MO MY QA SG TT UG ZM ZW',
};

export function getEmergencyNumber(regionCode: string | null): string {
  const entry = Object.entries(REGION_CODES_BY_NUMBER).find(([, regionCodes]) =>
    regionCodes.split(' ').includes(regionCode?.toUpperCase() ?? ''),
  );
  return entry?.[0] ?? DEFAULT_EMERGENCY_NUMBER;
}
