const resolveRequest = require('react-native-worklets/jest/resolver');

function selectNativeEntry(manifest) {
  return { ...manifest, main: manifest['react-native'] ?? manifest.main };
}

// Gesture Handler resolves to the entry that Metro uses, because Babel misses the worklets in its CommonJS build.
module.exports = (request, options) =>
  resolveRequest(
    request,
    request.startsWith('react-native-gesture-handler')
      ? { ...options, packageFilter: selectNativeEntry }
      : options,
  );
