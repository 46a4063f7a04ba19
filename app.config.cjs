// Validates the build environment. The configuration itself is in app.json.
module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const isReleaseBuild = process.env.NODE_ENV === 'production';
  if (isReleaseBuild && apiUrl && !apiUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https:// in a release build, got ${apiUrl}`,
    );
  }
  return config;
};
