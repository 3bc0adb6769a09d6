const NO_BREAK_SPACE = '\u00A0';

const UNBREAKABLE_PHRASES = new RegExp(
  [
    // A number and its unit: "3 min ago", "12 m", "2 groups".
    /\d (?:s|min|minutes?|h|days?|m|km|groups?|maps?|tries)\b(?: ago)?/,
    // A name that ends in a number: "Flat 4".
    /[A-Z][a-z]+ \d{1,2}(?=$|[.,?]| [·a-z])(?! (?:s|min|h|days?|m|km)\b)/,
    // A verb and its age: "started 2 min ago".
    /(?:started|ended) (?=\d|just now)/,
    /just now|you’re OK|after you sign in|you check in|Try again in (?=\d)| ·(?: Sending…)?| [AP]M\b/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/** Replaces the spaces at which a line break would separate a short phrase or lead with "·". */
export function keepPhrasesTogether(text: string): string {
  return text.replace(UNBREAKABLE_PHRASES, (phrase) => phrase.replace(/ /g, NO_BREAK_SPACE));
}
