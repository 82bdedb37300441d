module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', {allowlist: ['API_URL'], allowUndefined: false, quiet: true}],
    'react-native-worklets/plugin',
  ],
};
