// Hermes lacks TextDecoder, Intl.PluralRules and crypto.getRandomValues.
import 'intl-pluralrules';
import 'react-native-get-random-values';

import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

Object.assign(globalThis, {TextDecoder});
