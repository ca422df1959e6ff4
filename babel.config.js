/** What redraws on every keystroke or arriving entry. Memoising every screen too would leave the bundle no room. */
const OFTEN_REDRAWN = /\/src\/(components|hooks|i18n|shell|features\/(home|lock|statement|transfers))\//;

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    [
      'babel-plugin-react-compiler',
      { sources: (file) => OFTEN_REDRAWN.test(file) && !file.includes('node_modules') },
    ],
  ],
};
