export const DEMO_STAFF = [
  {email: 'owner@example.com', name: 'Margaret Okafor', role: 'owner'},
  {email: 'manager@example.com', name: 'Tom Ashworth', role: 'manager'},
  {email: 'bookseller@example.com', name: 'Priya Nair', role: 'bookseller'},
] as const;
