// Plain CommonJS, because tsx gives a wrong __dirname to TypeScript that an ES module imports.
exports.ROOT = require('node:path').resolve(__dirname, '../..');
