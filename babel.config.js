module.exports = {
    presets: ['babel-preset-expo'],
    // Jest runs CommonJS and has no native dynamic import.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
