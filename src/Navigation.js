import {
  DarkTheme,
  NavigationContainer,
  useIsFocused,
  useNavigation,
  useNavigationContainerRef,
  usePreventRemove,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useRef, useState } from 'react';
import { Header } from './components/Header';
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

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.canvas, card: colors.canvas },
};

/** @type {NativeStackNavigationOptions} */
const screenOptions = {
  header: ({ options, back, navigation }) => (
    <Header title={options.title ?? ''} onBack={back && navigation.goBack} />
  ),
};

/**
 * Tells a screen's reads whether it is in view, and asks before its unsaved work is left.
 * @param {{children: ReactNode}} props
 */
function Scene({ children }) {
  const navigation = useNavigation();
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
    <InViewContext value={useIsFocused()}>
      <LeaveGuardContext value={guard}>{children}</LeaveGuardContext>
      {exit && (
        <DiscardSheet onDiscard={() => navigation.dispatch(exit)} onKeep={() => setExit(null)} />
      )}
    </InViewContext>
  );
}

const signedInScreens = (
  <>
    <Screen name="Home" component={Home} options={{ title: 'SlabTrade', headerShown: false }} />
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
      initialState={afterPayPal}
      onReady={note}
      onStateChange={note}
    >
      <Navigator
        screenOptions={screenOptions}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
      >
        {!account && (
          <Screen
            name="SignIn"
            component={SignIn}
            options={{ title: 'SlabTrade', headerShown: false }}
          />
        )}
        {account?.isOnboarded === false && (
          <Screen name="Welcome" component={Welcome} options={{ title: 'Welcome' }} />
        )}
        {account?.isOnboarded && signedInScreens}
      </Navigator>
    </NavigationContainer>
  );
}
