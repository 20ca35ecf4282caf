import {TitleIndex} from '../../src/sync/TitleIndex';
import {buildTitle} from '../support/factories';

function buildIndex(...titles) {
  const index = new TitleIndex();
  for (const fields of titles) index.upsertTitle(buildTitle(fields));
  return index;
}

function searchNames(index, query) {
  return index.searchTitles(query).titles.map(title => title.title);
}

describe('TitleIndex', () => {
  it.each(['BRONTE', 'eyre jane', 'char ey', 'jane-eyre!', '978-0-306'])('finds Jane Eyre for "%s"', query => {
    const index = buildIndex(
      {title: 'Jane Eyre', author: 'Charlotte Brontë', isbn: '9780306406157'},
      {title: 'Middlemarch'},
    );

    expect(searchNames(index, query)).toEqual(['Jane Eyre']);
  });

  it('ranks the exact title first, then titles in stock', () => {
    const index = buildIndex(
      {title: 'Dune Messiah', onHand: 0},
      {title: 'Heretics of Dune', onHand: 1},
      {title: 'Dune', onHand: 0},
    );

    expect(searchNames(index, 'dune')).toEqual(['Dune', 'Heretics of Dune', 'Dune Messiah']);
  });

  it('leaves archived titles out of a search', () => {
    expect(searchNames(buildIndex({title: 'Emma', archived: true}), 'emma')).toEqual([]);
  });

  it.each(['978030640615751299', '978-0-306-40615-7', '0306406152'])('finds ISBN 9780306406157 scanned as %s', code => {
    expect(buildIndex({title: 'Emma', isbn: '9780306406157'}).findByCode(code).title).toBe('Emma');
  });

  it('finds nothing for a wrong check digit', () => {
    expect(buildIndex({isbn: '9780306406157'}).findByCode('9780306406158')).toBeUndefined();
  });

  it.each(['036000291452', '0036000291452'])('finds a UPC-A item scanned as %s', code => {
    expect(buildIndex({title: 'Mug', barcode: '0036000291452'}).findByCode(code).title).toBe('Mug');
  });

  it('forgets an ISBN that was edited away', () => {
    const index = buildIndex({id: 'a', isbn: '9780306406157'}, {id: 'a', isbn: null});

    expect(index.findByCode('9780306406157')).toBeUndefined();
  });
});
