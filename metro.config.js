const { createMetroConfig } = require('./scripts/android/metroConfig');

module.exports = createMetroConfig();
