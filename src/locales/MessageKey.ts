import type {ParseKeys} from 'i18next';

import type {english} from './en';

type Namespace = keyof typeof english;

/** Any key of any namespace, written as `namespace:path.to.key`. */
export type MessageKey = {
  [Name in Namespace]: `${Name}:${ParseKeys<Name>}`;
}[Namespace];
