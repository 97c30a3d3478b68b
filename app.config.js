// Relative addresses let the site run from any folder of a server. On phones they would move the bundled assets.
module.exports = ({ config }) => (process.env.STATIC_SITE ? { ...config, experiments: { baseUrl: '.' } } : config);
