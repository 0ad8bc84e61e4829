const { mergeConfig } = require('@react-native/metro-config')
const appConfig = require('../../metro.config')

// A debug build asks Metro for /index.bundle. This server answers with the entry in dev/device.
module.exports = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: (url) => url.replace(/^(\w+:\/\/[^/]+)?\/index\./, '$1/dev/device/index.'),
  },
})
