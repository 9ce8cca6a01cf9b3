import { Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';

/** @import { Control } from 'react-hook-form' */
/** @import { CardValues } from './AddCard' */

export const BLANK_LABEL = {
  player: '',
  year: '',
  setName: '',
  variety: '',
  cardNumber: '',
  grade: '',
};

/** @param {{control: Control<CardValues>, grader: string}} props */
export function ManualFields({ control, grader }) {
  const field = { control, autoCorrect: false };
  return (
    <Stack gap="lg">
      <Notice
        tone="warn"
        icon="help-circle"
        title="unverified lookup"
        text={`We can't reach ${grader}'s records. Copy the details from the label. The card will carry this mark wherever it is shown.`}
      />
      <TextField {...field} name="manual.player" label="Player" autoCapitalize="words" />
      <TextField {...field} name="manual.year" label="Year" optional inputMode="numeric" />
      <TextField {...field} name="manual.setName" label="Set" autoCapitalize="words" />
      <TextField
        {...field}
        name="manual.cardNumber"
        label="Card number"
        optional
        autoCapitalize="characters"
      />
      <TextField
        {...field}
        name="manual.variety"
        label="Variety"
        optional
        hint="The parallel, such as Gold /10."
      />
      <TextField
        {...field}
        name="manual.grade"
        label="Grade"
        hint="As printed, such as GEM MT 10."
      />
    </Stack>
  );
}
