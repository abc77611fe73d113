// Metro applies this preset by default, but jest-expo's iOS and Android presets do not.
module.exports = { presets: ['babel-preset-expo'] };
