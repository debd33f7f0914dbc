const {withGradleProperties} = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

// Android's default of 6 MB would hold about 15,000 cards and no history.
module.exports = config =>
  withGradleProperties(config, mod => {
    mod.modResults = [
      ...mod.modResults.filter(item => item.key !== KEY),
      {type: 'property', key: KEY, value: '1024'},
    ];
    return mod;
  });
