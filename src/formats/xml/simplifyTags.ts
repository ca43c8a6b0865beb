// XML allows letters beyond ASCII in names and white space around an attribute's `=`. saxen allows neither.

const CDATA_OR_IRREGULAR_TAG =
  /<(?:!\[CDATA\[[^]*?\]\]>|(?=[^<>]*?(?:[\u0080-\uffff]|\s=|=\s))(?:"[^"<]*"|'[^'<]*'|[^<>"'])*)/g;
const VALUE_OR_IRREGULARITY = /"[^"]*"|'[^']*'|(\s*=\s*)|([\u0080-\uffff])/g;
const ESCAPE_PREFIX = '_u.';
const ESCAPED_CHARACTER = /_u\.(\d+)_/g;

function simplifyToken(
  token: string,
  equalsSign?: string,
  character?: string,
): string {
  if (character) {
    return `${ESCAPE_PREFIX}${character.charCodeAt(0)}_`;
  }
  return equalsSign ? '=' : token;
}

/** Rewrites the tags that saxen would refuse. Text and attribute values stay as they are. */
export function simplifyTags(xml: string): string {
  return xml.replace(CDATA_OR_IRREGULAR_TAG, markup =>
    markup.startsWith('<!')
      ? markup
      : markup.replace(VALUE_OR_IRREGULARITY, simplifyToken),
  );
}

/** Returns a name as it was before `simplifyTags`. */
export function restoreName(name: string): string {
  return name.includes(ESCAPE_PREFIX)
    ? name.replace(ESCAPED_CHARACTER, (_, code: string) =>
        String.fromCharCode(Number(code)),
      )
    : name;
}
