import {
  DEFAULT_TEMPLATE,
  GARMENT_ALIASES,
  GARMENT_TEMPLATES,
  GARMENT_TYPES,
  type GarmentType,
} from '@/constants/garments';

import { normalizeSearchText } from './search';

const TYPES_BY_WORD = new Map(
  GARMENT_TYPES.flatMap((type) =>
    [type.toLowerCase(), ...(GARMENT_ALIASES[type] ?? [])].flatMap((word): [string, GarmentType][] => [
      [word, type],
      [`${word}s`, type],
    ]),
  ),
);

/** Finds the type in free text by its head noun: "Lehenga blouse" and "Blouse for lehenga" are both blouses. */
export function findGarmentType(text: string): GarmentType | undefined {
  const [headPhrase = ''] = normalizeSearchText(text).split(/\b(?:for|with)\b/);
  return headPhrase
    .split(/[^a-z]+/)
    .flatMap((word) => TYPES_BY_WORD.get(word) ?? [])
    .at(-1);
}

export function listTemplateKeys(garmentType: string): string[] {
  const type = findGarmentType(garmentType);
  return type ? GARMENT_TEMPLATES[type] : DEFAULT_TEMPLATE;
}

export function isSameGarment(left: string, right: string): boolean {
  const identifyGarment = (text: string) => findGarmentType(text) ?? normalizeSearchText(text).trim();
  return identifyGarment(left) === identifyGarment(right);
}
