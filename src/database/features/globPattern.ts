// Case pairs that `toLowerCase` and `toUpperCase` give in one direction only.
const EQUIVALENT_LETTERS = ['iIİı', 'σςΣ', 'ßẞ'];

function createCharacterClass(character: string): string {
  const variants = new Set(
    EQUIVALENT_LETTERS.find(letters => letters.includes(character)) ??
      [character, character.toLowerCase(), character.toUpperCase()].filter(
        variant => [...variant].length === 1,
      ),
  );
  return variants.size > 1 || '*?['.includes(character)
    ? `[${[...variants].join('')}]`
    : character;
}

/** Returns a GLOB pattern that matches `text` literally in any letter case. LIKE folds only ASCII. */
export function createEqualsPattern(text: string): string {
  return [...text].map(createCharacterClass).join('');
}

export function createContainsPattern(text: string): string {
  return `*${createEqualsPattern(text)}*`;
}
