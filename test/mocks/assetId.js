// Metro resolves an imported picture or sound to a numeric id.
module.exports = 1;
