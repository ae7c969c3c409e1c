import { REFRIGERANTS, type Refrigerant } from './refrigerants';

/** Chemical and trade names that appear on cylinders and nameplates. */
const ALIASES: Record<string, readonly string[]> = {
  'R-410A': ['Puron', 'AZ-20'],
  'R-454B': ['Puron Advance', 'Opteon XL41'],
  'R-22': ['Freon 22', 'HCFC-22'],
  'R-404A': ['HP62'],
  'R-448A': ['Solstice N40'],
  'R-449A': ['Opteon XP40'],
  'R-134a': ['HFC-134a'],
  'R-290': ['Propane'],
  'R-744': ['CO2', 'Carbon dioxide'],
  'R-407F': ['Performax LT'],
  'R-507A': ['R-507', 'AZ-50'],
  'R-452A': ['Opteon XP44'],
  'R-454C': ['Opteon XL20'],
  'R-513A': ['Opteon XP10'],
  'R-450A': ['Solstice N13'],
  'R-515B': ['Solstice N15'],
  'R-1234ze(E)': ['R-1234ze'],
  'R-1233zd(E)': ['R-1233zd'],
  'R-600a': ['Isobutane'],
  'R-717': ['Ammonia', 'NH3'],
  'R-438A': ['MO99'],
  'R-422D': ['MO29'],
  'R-422B': ['NU-22B'],
};

/**
 * Returns the refrigerants with a name that contains `query`: an exact match, then those in `recentIds`
 * (most recent first), then the rest. An empty `query` matches all.
 */
export function searchRefrigerants(query: string, recentIds: readonly string[]): Refrigerant[] {
  const normalizedQuery = normalizeName(query);
  const matches = REFRIGERANTS.filter((refrigerant) =>
    getNormalizedNames(refrigerant).some((name) => name.includes(normalizedQuery)),
  );
  const priorityIds = [findRefrigerantByName(query)?.id, ...recentIds];
  const priorityMatches = priorityIds.flatMap((id) => matches.filter((match) => match.id === id));
  return [...new Set([...priorityMatches, ...matches])];
}

/** Matches a whole designation or alias, ignoring case, spaces, punctuation and the "R" prefix. */
export function findRefrigerantByName(text: string): Refrigerant | undefined {
  const normalizedText = normalizeName(text);
  return REFRIGERANTS.find((refrigerant) => getNormalizedNames(refrigerant).includes(normalizedText));
}

function getNormalizedNames({ id }: Refrigerant): string[] {
  return [id, ...(ALIASES[id] ?? [])].map(normalizeName);
}

/** NFKD turns the subscript in "CO₂" into a digit. */
function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/^r(?=\d|$)/, '');
}
