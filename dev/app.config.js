const { version } = require('../package.json');

module.exports = {
  name: 'Pinnear simulator',
  slug: 'pinnear-simulator',
  version,
  platforms: ['web'],
};
