import {
  DarkTheme,
  NavigationContainer,
  useIsFocused,
  useNavigation,
  useNavigationContainerRef,
  useNavigationState,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Header } from './components/Header';
import { Stack } from './components/Layout';
import { DiscardSheet } from './components/Sheet';
import { Loading } from './components/States';
import { colors } from './components/theme';
import { LeaveGuardContext } from './components/unsavedWork';
import { noteScreen } from './redux/device/crashReports';
import { InViewContext, useSelect } from './redux/hooks';
import { AddCard } from './screens/AddCard/AddCard';
import { Builder } from './screens/Builder/Builder';
import { CardDetail } from './screens/Card/CardDetail';
import { DeleteData } from './screens/DeleteData';
import { EditCard } from './screens/EditCard';
import { EditProfile } from './screens/EditProfile';
import { Home } from './screens/Home/Home';
import { HubTrade } from './screens/HubTrade/HubTrade';
import { NewTicket } from './screens/NewTicket';
import { Notifications } from './screens/Notifications/Notifications';
import { Payment } from './screens/Payment';
import { Shipping } from './screens/Shipping';
import { SignIn } from './screens/SignIn';
import { Support } from './screens/Support';
import { TicketThread } from './screens/Ticket/TicketThread';
import { TradeDetail } from './screens/Trade/TradeDetail';
import { Welcome } from './screens/Welcome';

/** @import { NavigationAction, NavigationContainerRefWithCurrent } from '@react-navigation/native' */
/** @import { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack' */
/** @import { ReactNode } from 'react' */
/** @import { ViewStyle } from 'react-native' */
/** @import { Card, Grader, Offer } from '../domain/types.js' */
/** @import { LeaveGuard } from './components/unsavedWork' */

/**
 * @typedef {{
 *   SignIn: undefined,
 *   Welcome: undefined,
 *   Home: undefined,
 *   Card: {cardId: string, tradeId?: string},
 *   AddCard: undefined,
 *   EditCard: {card: Card},
 *   Builder: {card: Card} | {offer: Offer},
 *   Trade: {tradeId: string, paypal?: 'return' | 'cancel'},
 *   Payment: {tradeId: string},
 *   Shipping: {tradeId: string},
 *   HubTrade: {tradeId: string},
 *   Notifications: undefined,
 *   Support: undefined,
 *   NewTicket: {tradeId?: string, cert?: {grader: Grader, certNumber: string}},
 *   Ticket: {ticketId: string},
 *   EditProfile: undefined,
 *   DeleteData: undefined,
 * }} Routes
 */

/**
 * @template {keyof Routes} Name
 * @typedef {NativeStackScreenProps<Routes, Name>} ScreenProps
 */

const { Navigator, Screen } = /** @type {typeof createNativeStackNavigator<Routes>} */ (
  createNativeStackNavigator
)();

const IS_WEB = Platform.OS === 'web';

/** Gives each screen an entry in a browser's history, all at one address, so its Back button works. */
const browserHistory = {
  enabled: IS_WEB,
  prefixes: [],
  getPathFromState: () => '/app/',
  getStateFromPath: () => undefined,
};

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.canvas, card: colors.canvas },
};

// In a browser the navigator takes covered screens out of the layout, and a long list then loses
// its place. So there it is told that screens are see-through, and Scene hides the covered ones.
/** @type {NativeStackNavigationOptions} */
const screenOptions = { headerShown: false, presentation: IS_WEB ? 'transparentModal' : 'card' };
const covered = IS_WEB && /** @type {ViewStyle} */ ({ visibility: 'hidden' });

/** These draw their own tops. */
const WITHOUT_HEADER = ['Home', 'SignIn'];

/**
 * The frame of every screen. It tells the screen's reads whether it is in view, and asks before
 * its unsaved work is left.
 * @param {{title?: string, children: ReactNode}} props
 */
function Scene({ title = '', children }) {
  const navigation = useNavigation();
  const route = useRoute();
  const isFirst = useNavigationState(({ routes }) => routes[0].key === route.key);
  const isInView = useIsFocused();
  const [holds, setHolds] = useState(0);
  const [exit, setExit] = useState(/** @type {NavigationAction | null} */ (null));
  const isBypassed = useRef(false);

  /** @type {LeaveGuard} */
  const guard = useMemo(
    () => ({
      hold() {
        setHolds((count) => count + 1);
        return () => setHolds((count) => count - 1);
      },
      bypass(leave) {
        isBypassed.current = true;
        leave();
        isBypassed.current = false;
      },
    }),
    [],
  );
  usePreventRemove(holds > 0, ({ data: { action } }) =>
    isBypassed.current ? navigation.dispatch(action) : setExit(action),
  );

  return (
    <Stack gap="none" fill style={!isInView && covered}>
      {!WITHOUT_HEADER.includes(route.name) && (
        <Header title={title} onBack={isFirst ? undefined : () => navigation.goBack()} />
      )}
      <InViewContext value={isInView}>
        <LeaveGuardContext value={guard}>{children}</LeaveGuardContext>
      </InViewContext>
      {exit && (
        <DiscardSheet onDiscard={() => navigation.dispatch(exit)} onKeep={() => setExit(null)} />
      )}
    </Stack>
  );
}

const signedInScreens = (
  <>
    <Screen name="Home" component={Home} options={{ title: 'SlabTrade' }} />
    <Screen name="Card" component={CardDetail} options={{ title: 'Card' }} />
    <Screen name="AddCard" component={AddCard} options={{ title: 'Add card' }} />
    <Screen name="EditCard" component={EditCard} options={{ title: 'Edit card' }} />
    <Screen
      name="Builder"
      component={Builder}
      options={({ route }) => ({ title: 'offer' in route.params ? 'Counter' : 'New offer' })}
    />
    <Screen name="Trade" component={TradeDetail} options={{ title: 'Trade' }} />
    <Screen name="Payment" component={Payment} options={{ title: 'Payment' }} />
    <Screen name="Shipping" component={Shipping} options={{ title: 'Ship to the hub' }} />
    <Screen name="HubTrade" component={HubTrade} options={{ title: 'Hub trade' }} />
    <Screen name="Notifications" component={Notifications} options={{ title: 'Notifications' }} />
    <Screen name="Support" component={Support} options={{ title: 'Support' }} />
    <Screen name="NewTicket" component={NewTicket} options={{ title: 'New ticket' }} />
    <Screen name="Ticket" component={TicketThread} options={{ title: 'Ticket' }} />
    <Screen name="EditProfile" component={EditProfile} options={{ title: 'Edit profile' }} />
    <Screen name="DeleteData" component={DeleteData} options={{ title: 'Delete my data' }} />
  </>
);

export function Navigation() {
  /** @type {NavigationContainerRefWithCurrent<Routes>} */
  const container = useNavigationContainerRef();
  const { hasLaunched, account, paypalReturn } = useSelect((state) => state.session);
  if (!hasLaunched) return <Loading />;

  const note = () => noteScreen(container.getCurrentRoute()?.name ?? '');
  const afterPayPal = paypalReturn
    ? { routes: [{ name: 'Home' }, { name: 'Trade', params: paypalReturn }] }
    : undefined;
  return (
    // Another user, or another role, starts from a navigator of its own.
    <NavigationContainer
      key={`${account?.id} ${account?.role}`}
      ref={container}
      theme={theme}
      linking={browserHistory}
      initialState={afterPayPal}
      onReady={note}
      onStateChange={note}
    >
      <Navigator
        screenOptions={screenOptions}
        screenLayout={({ options, children }) => <Scene title={options.title}>{children}</Scene>}
      >
        {!account && <Screen name="SignIn" component={SignIn} options={{ title: 'SlabTrade' }} />}
        {account?.isOnboarded === false && (
          <Screen name="Welcome" component={Welcome} options={{ title: 'Welcome' }} />
        )}
        {account?.isOnboarded && signedInScreens}
      </Navigator>
    </NavigationContainer>
  );
}
