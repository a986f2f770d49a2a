import axios from 'axios';

test('axios sends requests through XMLHttpRequest, as on a phone', () => {
  expect(axios.getAdapter(axios.defaults.adapter)).toBe(axios.getAdapter('xhr'));
});
