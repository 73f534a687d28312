function checkReleaseServerUrl(serverUrl = '') {
  if (!/^https:\/\/[^\s?#@]+$/.test(serverUrl) || !URL.canParse(serverUrl)) {
    throw new Error(
      'A release build needs SNUGPOINT_SERVER_URL set to an HTTPS address such as ' +
        `https://snugpoint.example.com, but it is "${serverUrl}". See docs/phone-builds.md.`,
    );
  }
}

module.exports = api => {
  // Gradle, Xcode and `npm run bundle` all reach this check through Metro.
  if (api.env('production')) {
    checkReleaseServerUrl(process.env.SNUGPOINT_SERVER_URL);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as`, which the preset leaves untransformed.
      '@babel/plugin-transform-export-namespace-from',
      [
        'module-resolver',
        { cwd: __dirname, alias: { '@': './src', '@dev': './dev', '@test': './test' } },
      ],
    ],
    overrides: [
      {
        test: './index.js',
        plugins: [
          ['transform-inline-environment-variables', { include: ['SNUGPOINT_SERVER_URL'] }],
        ],
      },
    ],
  };
};
