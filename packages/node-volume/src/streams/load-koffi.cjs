// CommonJS, because `require` is lazy and synchronous under Node, Vitest and Jest alike.
exports.loadKoffi = () => require('koffi');
