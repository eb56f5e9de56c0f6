import { matchesSearch } from '../search';

describe('matchesSearch', () => {
  it.each(['a 12', 'A12', ' a-12 ', 'a–12', '#a12', '12', ''])('finds "A-12" for "%s"', (query) => {
    expect(matchesSearch('A-12', query)).toBe(true);
  });

  it.each(['b12', '%', '.*', '_'])('does not find "A-12" for "%s"', (query) => {
    expect(matchesSearch('A-12', query)).toBe(false);
  });
});
