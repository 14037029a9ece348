// The development app is compiled with the production app's settings.
module.exports = require("@homesum/phone/babel.config.js");
