// What the page complains of.

/** A list that grows with each error or warning in the console, and each uncaught error. */
export function complaintsOf(page) {
  const complaints = [];
  page.on('console', (message) => {
    const isPlaywrights = message.text().includes('blocked by Playwright');
    if (/warning|error/.test(message.type()) && !isPlaywrights) complaints.push(message.text());
  });
  page.on('pageerror', (error) => complaints.push(error.message));
  return complaints;
}
