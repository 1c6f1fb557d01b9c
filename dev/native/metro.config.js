module.exports = require('../metro').createMetroConfig(__dirname);
