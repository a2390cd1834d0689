/** The server's address, which a phone build is given when it is made. */
export function apiUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address, and build again.');
  return url.replace(/\/+$/, '');
}
