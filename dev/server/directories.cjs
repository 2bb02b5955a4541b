// CommonJS, because Jest also loads this directory and has no import.meta.
const path = require('node:path');

exports.ROOT_DIRECTORY = path.resolve(__dirname, '../..');
exports.SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
