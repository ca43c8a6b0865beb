import {readdirSync, readFileSync} from 'node:fs';

export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const STRING_LITERAL = /'([\w:.]+)'|"([\w:.]+)"/g;
const TEMPLATE_LITERAL = /\bt\(\s*`([^`]*)`|`(\w+:[^`]*)`/g;

/** Returns a catalogue's messages by `namespace:path.to.key`. */
export function flattenCatalogue(catalogue: object): Map<string, string> {
  const messages = new Map<string, string>();
  const addMessages = (prefix: string, node: object) => {
    for (const [name, value] of Object.entries(node)) {
      if (typeof value === 'string') {
        messages.set(prefix + name, value);
      } else {
        addMessages(`${prefix}${name}.`, value);
      }
    }
  };
  Object.entries(catalogue).forEach(([namespace, node]) =>
    addMessages(`${namespace}:`, node),
  );
  return messages;
}

/** Returns a test of whether a source file that uses the key's namespace names the key, or builds it in a template. */
export function createKeyUsageTest(): (key: string) => boolean {
  const sourceFiles = readdirSync('src', {recursive: true, encoding: 'utf8'})
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path => {
      const source = readFileSync(`src/${path}`, 'utf8');
      return {
        keyPrefix: /keyPrefix: '(\w+)'/.exec(source)?.[1],
        literals: new Set(
          [...source.matchAll(STRING_LITERAL)].map(
            match => match[1] ?? match[2],
          ),
        ),
        patterns: [...source.matchAll(TEMPLATE_LITERAL)]
          .map(match => (match[1] ?? match[2]).replace(/\$\{[^}]*\}/g, '#'))
          .filter(
            template => /^[\w:.#]+$/.test(template) && /[a-z]/i.test(template),
          )
          .map(
            template =>
              new RegExp(
                `^${template.replaceAll('.', '\\.').replaceAll('#', '[^.]+')}$`,
              ),
          ),
      };
    });
  return key => {
    const [namespace, path] = key.split(':');
    return sourceFiles.some(({keyPrefix, literals, patterns}) => {
      const relativePath = keyPrefix ? path.replace(`${keyPrefix}.`, '') : path;
      const names =
        namespace === 'common' || literals.has(namespace)
          ? [key, relativePath]
          : [key];
      return names.some(
        name =>
          literals.has(name) || patterns.some(pattern => pattern.test(name)),
      );
    });
  };
}
