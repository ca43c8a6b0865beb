// Hermes lacks TextDecoder, Intl.PluralRules and crypto.getRandomValues.
import 'fast-text-encoding';
import 'intl-pluralrules';
import 'react-native-get-random-values';
