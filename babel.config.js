module.exports = function createBabelConfig(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // drizzle imports each migration's .sql file as a string.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
