// On a phone axios sends requests through XMLHttpRequest, which Jest lacks. axios looks for it
// once, so this file must be imported before the app.
globalThis.XMLHttpRequest = require('xhr2');
