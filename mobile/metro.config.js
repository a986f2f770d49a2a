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

// Hermes reads UTF-8, and escaping the accents of seven languages would add 170 KB.
config.transformer.minifierConfig.output.ascii_only = false;

// Other libraries require the CommonJS builds of these two, which would add a second copy of each.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport || /^(zod|react-hook-form)($|\/)/.test(moduleName);
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};

module.exports = config;
