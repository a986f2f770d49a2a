const { getDefaultConfig } = require('expo/metro-config');

if (
  process.env.NODE_ENV === 'production' &&
  !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')
) {
  throw new Error(
    'A release bundle needs EXPO_PUBLIC_API_URL, the https:// address of the backend.',
  );
}

const config = getDefaultConfig(__dirname);

// Inline requires evaluate a module on first use, so startup loads only the active language.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
