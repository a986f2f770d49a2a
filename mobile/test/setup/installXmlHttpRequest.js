// On a phone axios sends requests through XMLHttpRequest, which Jest lacks. Its fallback, Node's
// fetch, retains a failed request's abort signal, and with it the test file's entire heap.
globalThis.XMLHttpRequest = require('xhr2');
