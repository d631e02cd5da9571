/** Joins the parts of a subtitle with " · ", leaving out the absent ones. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

export function getInitials(name: string): string {
  const letters = name.split(' ').map((word) => [...word][0] ?? '');
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}
