const { transformSync } = require('esbuild');

// flame/, engine/ and cli/ ship through esbuild, so their tests use it too.
module.exports = {
  process: (source, path) =>
    transformSync(source, {
      loader: path.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      sourcemap: 'inline',
      sourcefile: path,
    }),
};
