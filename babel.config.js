// Metro applies this preset by default, but jest-expo's per-platform presets need it declared.
module.exports = { presets: ['babel-preset-expo'] };
