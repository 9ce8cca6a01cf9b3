import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { NOTIFICATION_GROUPS } from '../../../domain/notifications.js';
import { addressLines } from '../../components/Address';
import { Medallion } from '../../components/Badge';
import { Panel, Row, RowGroup, Section, Stack } from '../../components/Layout';
import { LinkRow } from '../../components/ListRow';
import { FailureNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/Sheet';
import { StaleBanner } from '../../components/States';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { useAction } from '../../components/useAction';
import { useAccount, useSend } from '../../redux/hooks';
import { muteGroup, useConfig, useProfile } from '../../redux/profile';
import { signOutAsked } from '../../redux/session';

/** @import { NotificationGroup, Role, User } from '../../../domain/types.js' */

/** @type {Record<Role, string>} */
const ROLE_NAMES = { trader: 'Trader', operator: 'Hub operator', support: 'Support agent' };

/** @type {Record<NotificationGroup, string>} */
const GROUP_NAMES = {
  offers: 'Offers',
  payments: 'Payments',
  shipping: 'Shipping and the hub',
  support: 'Support and your cards',
};

/** @param {{user: User}} props */
function NotificationSettings({ user: { mutedGroups } }) {
  const send = useSend();
  const { run, failure } = useAction(
    (/** @type {NotificationGroup} */ group, /** @type {boolean} */ isOn) =>
      send(muteGroup(group, !isOn)),
  );
  return (
    <Section title="Notifications">
      <Panel gap="none">
        <Text variant="small" tone="muted">
          Choose which show as unread. All of them stay in your list.
        </Text>
        {NOTIFICATION_GROUPS.map((group) => (
          <Toggle
            key={group}
            label={GROUP_NAMES[group]}
            value={!mutedGroups.includes(group)}
            onChange={(isOn) => run(group, isOn)}
          />
        ))}
        <FailureNotice failure={failure} />
      </Panel>
    </Section>
  );
}

/** @param {import('./Home').TabProps} props */
export function Profile({ navigation }) {
  const dispatch = useDispatch();
  const { displayName, role, purgeAt } = useAccount();
  const { user, read } = useProfile();
  const demo = useConfig()?.demo;
  const [isSigningOut, setSigningOut] = useState(false);
  const isTrader = role === 'trader';

  return (
    <Screen banner={<StaleBanner read={read} />}>
      <Row gap="lg">
        <Medallion icon="person" tone="text" size={56} />
        <Stack gap="none" fill>
          <Text variant="heading">{displayName}</Text>
          <Text tone="muted">{ROLE_NAMES[role]}</Text>
        </Stack>
      </Row>
      {demo && <Notice text={demo.notice} />}
      <RowGroup>
        <LinkRow
          icon="home-outline"
          label={isTrader ? 'Name and address' : 'Your details'}
          detail={user?.shipAddress ? addressLines(user.shipAddress) : undefined}
          onPress={() => navigation.navigate('EditProfile')}
        />
        {isTrader && (
          <LinkRow
            icon="cash-outline"
            label="Payout email"
            detail={user ? (user.payoutEmail ?? 'Needed before you can receive cash') : undefined}
            onPress={() => navigation.navigate('EditProfile', { field: 'payoutEmail' })}
          />
        )}
        {isTrader && (
          <LinkRow
            icon="help-buoy-outline"
            label="Support"
            onPress={() => navigation.navigate('Support')}
          />
        )}
      </RowGroup>
      {user && <NotificationSettings user={user} />}
      <RowGroup>
        <LinkRow icon="log-out-outline" label="Sign out" onPress={() => setSigningOut(true)} />
        {!purgeAt && (
          <LinkRow
            icon="trash-outline"
            tone="bad"
            label="Delete my data"
            onPress={() => navigation.navigate('DeleteData')}
          />
        )}
      </RowGroup>
      {isSigningOut && (
        <ConfirmSheet
          title="Sign out?"
          text="Everything of yours is removed from this device. Your account stays as it is."
          confirmLabel="Sign out"
          onConfirm={() => void dispatch(signOutAsked())}
          onClose={() => setSigningOut(false)}
        />
      )}
    </Screen>
  );
}
