import {expect} from './fixtures';

async function fillShopperDetails(page, email) {
  await page.getByLabel('Name').fill('Ada Reader');
  await page.getByLabel('E-mail address').fill(email);
}

async function addBookToBasket(page, shopUrl, query) {
  await page.goto(`${shopUrl}/books?q=${query}`);
  await page.locator('.book-card', {hasText: 'In stock'}).first().getByRole('link').click();
  await page.getByRole('button', {name: 'Add to basket'}).click();
}

/** Uses every page of the demo shop's website as a shopper. `visitPage(name)` is called on each. */
export async function tourWebsite({page, server, owner}, visitPage) {
  const shopUrl = `${server.url}/shops/${owner.shop.slug}`;
  const clickButton = name => page.getByRole('button', {name}).click();
  const expectPage = async (name, heading) => {
    await expect(page.getByRole('heading', {level: 1})).toContainText(heading);
    await visitPage(name);
  };
  const openPage = async (name, path, heading) => {
    await page.goto(shopUrl + path);
    await expectPage(name, heading);
  };

  await openPage('home', '', 'Good books');
  await openPage('browse', '/books', 'All books');
  await openPage('no-matches', '/books?q=zzzzzz', 'Nothing found');
  await openPage('terms', '/terms', 'Terms of sale');
  await openPage('not-found', '/nowhere', 'We can’t find that page');
  await openPage('basket-empty', '/basket', 'Your basket is empty');
  await openPage('search', '/books?q=austen', 'Results for');
  await page.getByRole('link', {name: 'Persuasion'}).click();
  await expectPage('book', 'Persuasion');

  await addBookToBasket(page, shopUrl, 'austen');
  await addBookToBasket(page, shopUrl, 'woolf');
  await expectPage('basket', 'Your basket');
  await page.getByRole('link', {name: 'Go to checkout'}).click();
  await expectPage('checkout', 'Checkout');
  await page.getByLabel('Have it posted').check();
  await fillShopperDetails(page, 'ada@example');
  await clickButton('Place order');
  await expectPage('checkout-errors', 'Checkout');
  await page.getByLabel('E-mail address').fill('ada@example.com');
  await page.getByLabel('Street address').fill('27 Alma Terrace');
  await page.getByLabel('Town or city').fill('York');
  await page.getByLabel('Postcode').fill('YO10 4DQ');
  await clickButton('Place order');
  await clickButton('Pay with a declined card');
  await expectPage('order-declined', 'waiting for payment');
  await clickButton(/^Pay .* by card/);
  await clickButton('Pay with a test card');
  await expectPage('order-paid', 'Thank you for your order');

  await addBookToBasket(page, shopUrl, 'eliot');
  await page.getByRole('link', {name: 'Go to checkout'}).click();
  await page.getByLabel('Reserve and pay in the shop').check();
  await fillShopperDetails(page, 'reserver@example.com');
  await clickButton('Place order');
  await expectPage('order-unconfirmed', 'Please confirm');
  const findLink = () => server.mailCatcher.findLatestMail('reserver@example.com')?.text.match(/http\S+/)[0];
  await expect.poll(findLink).toBeDefined();
  await page.goto(findLink());
  await expectPage('order-confirmation', 'Please confirm');
  await clickButton('Confirm reservation');
  await expectPage('order-reserved', 'Your books are reserved');
  await page.getByText('Changed your mind?').click();
  await clickButton('Cancel this order');
  await expectPage('order-cancelled', 'Your order is cancelled');

  const soldOutTitle = await owner.post('/titles', {
    title: 'The Life and Opinions of Tristram Shandy, Gentleman',
    author: 'Laurence Sterne',
    publisher: 'Oxford University Press',
    description:
      'Tristram sets out to tell the story of his life, and is so given to digression that he is barely born.',
    priceMinor: 1099,
    onWeb: true,
  });
  await openPage('book-order-in', `/books/${soldOutTitle.id}`, 'Tristram Shandy');
  await page.getByRole('link', {name: 'Request this book'}).click();
  await expectPage('request', 'Ask us to order it in');
  await fillShopperDetails(page, 'ada@example.com');
  await clickButton('Send request');
  await expectPage('request-sent', 'We’ll order it for you');
}
