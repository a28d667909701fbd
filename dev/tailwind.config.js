const app = require('../tailwind.config');

module.exports = { ...app, content: app.content.map((pattern) => `../${pattern.replace(/^\.\//, '')}`) };
