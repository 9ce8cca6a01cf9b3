import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../domain/money.js';
import { CardSummary } from '../../components/CardSummary';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useList } from '../../redux/hooks';
import { paceOf, rowList } from '../../redux/imports';

/** @import { ImportRow, ImportSummary } from '../../../domain/types.js' */

/** @satisfies {Record<ImportRow['status'], {label: string, icon: import('../../components/Icon').IconName, tone: import('../../components/theme').Tone}>} */
export const STATUSES = {
  ready: { label: 'Ready', icon: 'checkmark-circle', tone: 'good' },
  waiting: { label: 'Waiting', icon: 'time', tone: 'info' },
  skipped: { label: 'Skipped', icon: 'remove-circle', tone: 'muted' },
  fault: { label: 'Faults', icon: 'alert-circle', tone: 'bad' },
};

/** @param {{row: ImportRow}} props */
function LineRow({ row }) {
  const { line, status, grader, certNumber, details, declaredValueCents, message } = row;
  const place = [`Line ${line}`, certNumber && [grader, certNumber].filter(Boolean).join(' ')]
    .filter(Boolean)
    .join(' · ');
  if (status === 'ready' && details && grader && certNumber) {
    return (
      <Row style={styles.row}>
        <CardSummary
          whole
          card={{ grader, certNumber, ...details, declaredValueCents }}
          slabWidth={48}
          note={place}
        />
      </Row>
    );
  }
  const value = declaredValueCents ? ` Its value is ${formatMoney(declaredValueCents)}.` : '';
  return (
    <Row top style={styles.row}>
      <Icon {...{ name: STATUSES[status].icon, tone: STATUSES[status].tone }} />
      <Stack gap="none" fill>
        <Text variant="label" digits>
          {place}
        </Text>
        <Text variant="small" tone="muted">
          {message ?? `Its details will come from ${grader}.${value}`}
        </Text>
      </Stack>
    </Row>
  );
}

/** @param {{summary: ImportSummary, status: ImportRow['status'], header: import('react').ReactElement}} props */
export function Rows({ summary, status, header }) {
  const list = useList(rowList(summary.id, status), paceOf([summary]));
  return (
    <PagedList
      list={list}
      header={header}
      empty={{ icon: 'document-outline', title: 'No rows yet' }}
      renderItem={(row) => <LineRow row={row} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
