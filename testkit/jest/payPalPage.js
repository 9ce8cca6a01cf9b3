// PayPal's page in the web view: the stand-in answers, and the view reports as the native one does.
import { screen } from '@testing-library/react-native';
import { emit, phone } from './phone';

/** From Trade detail as far as PayPal's page. */
export async function openPayPal() {
  await phone.tap('Pay');
  await phone.tap(/^Pay \$.* with PayPal$/);
  const view = screen.getByTestId('approval-page');
  const { uri } = view.props.newSource;
  const { props } = view;
  return {
    view,
    orderId: new URL(uri).searchParams.get('token'),
    /** Gives the address that the page then goes to. */
    async approve() {
      const reply = await fetch(uri, { method: 'POST', redirect: 'manual' });
      return reply.headers.get('location');
    },
    async cancel() {
      const page = await (await fetch(uri)).text();
      return /href="([^"]+)">Cancel/.exec(page)[1].replaceAll('&amp;', '&');
    },
    goTo: (url) => emit({ props }, 'onShouldStartLoadWithRequest', { url, lockIdentifier: 1 }),
    failToLoad: () => emit({ props }, 'onLoadingError', { url: uri, code: -1009 }),
  };
}

export async function payInFull() {
  const page = await openPayPal();
  await page.goTo(await page.approve());
  return page;
}
