import { GRADERS } from '../../../domain/certs.js';
import { FLAGS } from '../../../domain/cards.js';
import { Button } from '../Button';
import { SPORT_CHOICES } from '../LabelFields';
import { Row, Stack } from '../Layout';
import { Submit } from '../Screen';
import { ChoiceField } from '../Segments';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { ToggleField } from '../Toggle';
import { useRuledForm } from '../useRuledForm';
import { filterValuesOf, FLAG_LABELS, NO_FILTERS, parseFilters, SORTS } from './criteria';

/** @import { Criteria } from './criteria' */

const RANGES = /** @type {const} */ ([
  { range: 'Grade', name: 'grade' },
  { range: 'ValueCents', name: 'value', prefix: '$' },
]);

/** @param {{criteria: Criteria, onApply: (filters: Criteria) => void, onClose: () => void}} props */
export function FilterSheet({ criteria, onApply, onClose }) {
  const form = useRuledForm({
    defaultValues: filterValuesOf(criteria),
    parse: parseFilters,
    send: async (filters) => ({ reply: filters }),
    onSaved: onApply,
  });
  const { control } = form;
  const footer = (
    <>
      <Submit form={form} label="Show cards" />
      <Button label="Clear all" onPress={() => onApply(NO_FILTERS)} />
    </>
  );
  return (
    <Sheet title="Filter and sort" onClose={onClose} footer={footer}>
      <ChoiceField control={control} name="sort" label="Order" choices={SORTS} />
      <ChoiceField optional control={control} name="grader" label="Grader" choices={GRADERS} />
      {RANGES.map(({ range, name, ...look }) => (
        <Row top key={range}>
          {
            /** @type {const} */ (['min', 'max']).map((end) => (
              <Stack fill key={end}>
                <TextField
                  {...look}
                  control={control}
                  name={`${end}${range}`}
                  label={`${end === 'min' ? 'Lowest' : 'Highest'} ${name}`}
                  inputMode="decimal"
                />
              </Stack>
            ))
          }
        </Row>
      ))}
      <Stack gap="none">
        {FLAGS.map((flag) => (
          <ToggleField
            key={flag}
            control={control}
            name={flag}
            label={`${FLAG_LABELS[flag]} only`}
          />
        ))}
      </Stack>
      <ChoiceField
        dense
        optional
        control={control}
        name="sport"
        label="Sport"
        choices={SPORT_CHOICES}
      />
    </Sheet>
  );
}
