const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

// Android's store is 6 MB of SQLite pages, and part of each page goes unused.
// Doubling it keeps the app's own "nearly full" warning ahead of the real limit.
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== KEY), { type: 'property', key: KEY, value: '12' }];
    return mod;
  });
