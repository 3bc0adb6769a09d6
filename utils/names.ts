// Hermes has no Intl.Segmenter. This matches a flag, or a character with its marks, skin tone,
// tags and zero-width-joined continuations.
const FIRST_GRAPHEME =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*)/u;

/** Returns the first character as the user sees it, in upper case. An emoji stays whole. */
export function getInitial(name: string): string {
  return FIRST_GRAPHEME.exec(name.trim())?.[0].toUpperCase() ?? '';
}

/** Returns "1 member" or "4 members". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "Sam", "Sam and Maya", "Sam, Maya and Leo" or "Sam, Maya and 3 others". */
export function formatNameList(names: readonly string[], maxPartCount = 3): string {
  const parts =
    names.length > maxPartCount
      ? [...names.slice(0, maxPartCount - 1), `${names.length - maxPartCount + 1} others`]
      : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}
