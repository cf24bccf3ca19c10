const { expo } = require('../app.json');

const { name, slug, scheme, orientation } = expo;

module.exports = { name, slug, scheme, orientation, platforms: ['ios', 'android', 'web'], plugins: [] };
