function readServerUrl(isDebugBuild) {
  const schemes = isDebugBuild ? ['https:', 'http:'] : ['https:'];
  const url = URL.parse(process.env.WAXWING_SERVER_URL ?? '');
  if (!url || !schemes.includes(url.protocol) || url.href !== url.origin + url.pathname) {
    throw new Error(
      "Set WAXWING_SERVER_URL to the server's address, such as https://chat.example.com. " +
        'Only a debug build may use http://.',
    );
  }
  return url.href.replace(/\/$/, '');
}

module.exports = (api) => {
  const isDebugBuild = api.env('development');
  const serverUrl = api.cache.using(() => readServerUrl(isDebugBuild));
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-define', { 'process.env.WAXWING_SERVER_URL': serverUrl }],
      // zod uses `export * as`, which React Native's preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
      // Must come last.
      'react-native-worklets/plugin',
    ],
  };
};
