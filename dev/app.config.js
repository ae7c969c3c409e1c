const { expo } = require('../app.json');

// Config plugins and the icon matter only to a native build, and their paths are relative to the root.
module.exports = { ...expo, icon: undefined, plugins: [], platforms: ['ios', 'android', 'web'] };
