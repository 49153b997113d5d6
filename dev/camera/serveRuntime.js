const { cpSync } = require('node:fs');

// LiteRT.js fetches its WebAssembly from a static folder. Its threaded and JSPI builds go unused.
cpSync('node_modules/@litertjs/core/wasm', 'dev/public/litert', {
  recursive: true,
  filter: (file) => !/threaded|jspi/.test(file),
});
