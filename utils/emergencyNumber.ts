/** GSM phones route this number to the local emergency service in most countries. */
const DEFAULT_EMERGENCY_NUMBER = '112';

/** ISO 3166-1 regions whose general number, or else police number, is not 112. */
const REGION_CODES_BY_NUMBER: Record<string, string> = {
  '000': 'AU CC CX NF PG',
  '02': 'TM',
  '100': 'IL NP PS',
  '10111': 'NA',
  '102': 'AM KG MN',
  '104': 'IQ',
  '105': 'PE',
  '106': 'CU',
  '110': 'BO CN GT IR JP TW',
  '111': 'CI NZ',
  '113': 'SM VN',
  '114': 'HT',
  '115': 'SR',
  '117': 'CF CG CM GM GW KH MG TG',
  '118': 'NI',
  '119': 'AF JM LK MV MZ',
  '122': 'BA EG',
  '123': 'CO',
  '132': 'CV',
  '133': 'CL',
  '15': 'PK',
  '17': 'BF DJ GF GP KM MF ML MR NC NE PF PM SN TD WF',
  '1730': 'GA',
  '18': 'BL',
  '19': 'EH MA',
  '190': 'BR',
  '191': 'GH LA TH',
  '192': 'KI',
  '193': 'LY',
  '194': 'YE',
  '197': 'TN',
  '199': 'MM',
  '888': 'SO',
  '911':
    'AC AG AI AR AS AW BB BM BS BZ CA CR DM DO EC ET FJ FM GD GU GY HN JO KN KY LC LR MH MP MS MX PA PH PR PW PY SA SV TC TO TV US UY VC VE VG VI WS',
  '993': 'BN',
  '997': 'MW',
  '999': 'AE BD BH CK FK GB GG HK IM JE KE MO MU MY NU QA SB SC SD SG SH SL SS SZ TT UG ZM ZW',
  '9999': 'OM',
};

export function getEmergencyNumber(regionCode: string | null): string {
  const entry = Object.entries(REGION_CODES_BY_NUMBER).find(([, regionCodes]) =>
    regionCodes.split(' ').includes(regionCode?.toUpperCase() ?? ''),
  );
  return entry?.[0] ?? DEFAULT_EMERGENCY_NUMBER;
}
