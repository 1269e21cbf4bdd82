// What the page complains of.

/** A list that grows with each error or warning in the console, and each uncaught error. */
export function complaintsOf(page) {
  const complaints = [];
  page.on('console', (message) => /warning|error/.test(message.type()) && complaints.push(message.text()));
  page.on('pageerror', (error) => complaints.push(error.message));
  return complaints;
}
