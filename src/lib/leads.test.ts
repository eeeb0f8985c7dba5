import { matchesSearch } from './leads';

const lead = { name: 'أحمد Adel', phone: '+201001234567' };

test.each(['', 'adel', 'احمد', '0100 123', '٠١٠٠١٢٣', '+20 0100 123 4567', '0020100', '4567'])(
  'the search %j matches the lead',
  (searchText) => {
    expect(matchesSearch(lead, searchText)).toBe(true);
  },
);

test.each(['mona', 'mona 1', '0110'])('the search %j does not match the lead', (searchText) => {
  expect(matchesSearch(lead, searchText)).toBe(false);
});
