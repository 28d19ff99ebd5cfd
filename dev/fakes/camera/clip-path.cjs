// CommonJS, because Jest has no `import.meta`, and an ES module has no `__dirname`.
exports.getClipPath = (lensType) =>
  require('node:path').join(__dirname, 'clips', `${lensType}.mp4`);
