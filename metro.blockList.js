const path = require('node:path');

const IGNORED_DIRECTORIES = ['server/node_modules', 'server/dist', 'server/dist-dev', 'build', 'test-results'];

/** Directories that Metro neither watches nor resolves from. */
exports.blockList = IGNORED_DIRECTORIES.map(directory => {
  const escapedPath = path.join(__dirname, directory, path.sep).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
});
