// Runs `main(args)` of the named script beside this file, with the app's modules loadable from Node.
const path = require('node:path');

require('@babel/register')({ ...require('../../babel.node'), cwd: path.join(__dirname, '../..'), extensions: ['.js'] });

const [name, ...args] = process.argv.slice(2);
require(`./${name}`)
  .main(args)
  .catch((error) => {
    console.error(error);
    process.exit(1);
  });
