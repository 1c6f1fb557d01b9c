const buildConfig = require('../../app.config');

module.exports = (context) => ({ ...buildConfig(context), platforms: ['web'], plugins: [] });
