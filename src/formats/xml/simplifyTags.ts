// XML allows letters beyond ASCII in names, white space around an attribute's `=`, and a lone quote in a
// comment inside the DOCTYPE. saxen allows none of them.

const CDATA = String.raw`!\[CDATA\[[^]*?\]\]>`;
const COMMENT = String.raw`!--[^]*?-->`;
const IRREGULAR_TAG = String.raw`(?=[^<>]*?(?:[\u0080-\uffff]|\s=|=\s))(?:"[^"<]*"|'[^'<]*'|[^<>"'])*`;
const MARKUP = new RegExp(`<(?:${CDATA}|${COMMENT}|${IRREGULAR_TAG})`, 'g');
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

function simplifyMarkup(markup: string): string {
  if (markup.startsWith('<!--')) {
    // Its line breaks stay, for the line numbers of errors.
    return `<!--${markup.replace(/[^\n]+/g, '')}-->`;
  }
  return markup.startsWith('<!')
    ? markup
    : markup.replace(VALUE_OR_IRREGULARITY, simplifyToken);
}

/** Rewrites the markup that saxen would refuse. Text, CDATA and attribute values stay as they are. */
export function simplifyTags(xml: string): string {
  return xml.replace(MARKUP, simplifyMarkup);
}

/** Returns a name as it was before `simplifyTags`. */
export function restoreName(name: string): string {
  return name.includes(ESCAPE_PREFIX)
    ? name.replace(ESCAPED_CHARACTER, (_, code: string) =>
        String.fromCharCode(Number(code)),
      )
    : name;
}
