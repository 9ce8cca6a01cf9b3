/** Just enough of a browser for the sign-in stand-in: it keeps cookies and follows redirects. */
export function loginBrowser() {
  const cookies = new Map();

  /** Stops at a page, or at the first address outside the issuer. */
  async function open(address, form) {
    const url = new URL(address);
    const sent = [...cookies.values()].filter(({ path }) => url.pathname.startsWith(path));
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { accept: 'text/html', cookie: sent.map(({ pair }) => pair).join('; ') },
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    });
    for (const cookie of response.headers.getSetCookie()) {
      const [pair] = cookie.split(';');
      cookies.set(pair.split('=')[0], { pair, path: /path=([^;]+)/.exec(cookie)[1] });
    }
    const html = await response.text();
    const location = response.headers.get('location');
    if (!location) return { url, status: response.status, html };
    const next = new URL(location, url);
    return next.origin === url.origin ? open(next) : { url: next };
  }

  /** Gives the callback's address. */
  const logIn = async (address, name) => (await open((await open(address)).url, { name })).url;

  return { open, logIn };
}
