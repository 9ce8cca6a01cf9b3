import { settle, signInOnPage } from './device';
import { requested } from '../../src/redux/request';
import { signInAsked, tokensRenewed } from '../../src/redux/session';
import { createStore } from '../../src/redux/store';

let stop = () => {};
afterEach(() => stop());

/** Starts the app's store afresh, as a cold start does. Storage stays as it was. */
export async function launch() {
  stop();
  const { store, start } = createStore();
  await settle(() => (stop = start()));

  /** Sends the requests together. Gives their outcomes, each filled in once it is known. */
  async function sendAll(...requests) {
    const outcomes = requests.map(() => undefined);
    await settle(() =>
      requests.forEach(async (request, index) => {
        outcomes[index] = await store.dispatch(requested(request)).meta.outcome;
      }),
    );
    return outcomes;
  }

  const app = {
    state: store.getState,
    dispatch: (action) => settle(() => store.dispatch(action)),
    sendAll,
    send: async (request) => (await sendAll(request))[0],
    async signIn({ name }) {
      await app.dispatch(signInAsked());
      await signInOnPage(name);
    },
    /** From now on the server answers the store's access token with 401. */
    spoilAccessToken: () =>
      app.dispatch(tokensRenewed({ ...store.getState().session, accessToken: 'spoiled' })),
  };
  return app;
}

export async function launchAs(user) {
  const app = await launch();
  await app.signIn(user);
  return app;
}
