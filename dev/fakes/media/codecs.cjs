// CommonJS, because `require` is the one lazy import that Node, Vitest and Jest all support.
exports.loadSharp = () => require('sharp');
