// The journeys' build uses the same transforms as a release.
module.exports = require("@homesum/phone/babel.config.js");
