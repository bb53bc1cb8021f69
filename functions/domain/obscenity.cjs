// The package's ES module wrapper comes out undefined under Metro. Its CommonJS entry works
// everywhere.
module.exports = require('obscenity');
