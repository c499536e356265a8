// Deletes the built-ins that Node has and Hermes lacks, so that code which depends on one fails here too.
import { Platform } from 'react-native';

function deleteProperties(target, propertyNames) {
  for (const propertyName of propertyNames) delete target[propertyName];
}

const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

deleteProperties(
  Intl,
  Object.getOwnPropertyNames(Intl).filter((name) => !HERMES_INTL_MEMBERS.includes(name)),
);
deleteProperties(Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']);
deleteProperties(Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts']);
if (Platform.OS === 'ios') deleteProperties(Intl.NumberFormat.prototype, ['formatToParts']);

deleteProperties(globalThis, ['crypto', 'Iterator', 'WebAssembly']);
deleteProperties(iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype));
deleteProperties(Array, ['fromAsync']);
deleteProperties(Array.prototype, ['toSorted']);
deleteProperties(Map, ['groupBy']);
deleteProperties(Object, ['groupBy']);
deleteProperties(Set.prototype, [
  'difference',
  'intersection',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'symmetricDifference',
  'union',
]);
