const { createReadStream } = require('node:fs');

const STATIC_FILES = {
  '/preview': { path: require.resolve('./preview.html'), contentType: 'text/html; charset=utf-8' },
  '/preview/icon.png': {
    path: require.resolve('../assets/images/splash.png'),
    contentType: 'image/png',
  },
  '/preview/canvaskit.wasm': {
    path: require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    contentType: 'application/wasm',
  },
};

/** Extends a Metro `config` to serve the browser preview at /preview. */
module.exports = function withPreview(config) {
  // expo-sqlite imports its WebAssembly build as an asset.
  config.resolver.assetExts.push('wasm');
  config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) => {
    const file = STATIC_FILES[request.url.split('?')[0]];
    if (!file) return metroMiddleware(request, response, next);
    response.setHeader('Content-Type', file.contentType);
    createReadStream(file.path).pipe(response);
  };
  return config;
};
