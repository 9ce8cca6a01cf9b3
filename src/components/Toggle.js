import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';
import { colors, TARGET } from './theme';

/** @import { FieldValues } from 'react-hook-form' */
/** @import { FieldProps } from './TextField' */

/**
 * The platform's switch. Its label can be tapped too. While `onChange` saves, it shows the new value.
 * @param {{label: string, spokenLabel?: string, hint?: string, value: boolean, onChange: (value: boolean) => unknown}} props
 */
export function Toggle({ label, spokenLabel = label, hint, value, onChange }) {
  const [saving, setSaving] = useState(/** @type {boolean | null} */ (null));
  async function flip() {
    if (saving !== null) return;
    setSaving(!value);
    await onChange(!value);
    setSaving(null);
  }
  return (
    <Row>
      <Pressable accessible={false} tabIndex={-1} onPress={flip} style={styles.label}>
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Pressable>
      <Switch
        aria-label={spokenLabel}
        value={saving ?? value}
        onValueChange={flip}
        trackColor={{ false: colors.outline, true: colors.good }}
        thumbColor={colors.text}
        ios_backgroundColor={colors.outline}
      />
    </Row>
  );
}

/**
 * @template {FieldValues} Values
 * @param {FieldProps<Values> & {hint?: string}} props
 */
export function ToggleField({ control, name, ...rest }) {
  const { field } = useController({ control, name });
  return <Toggle value={field.value} onChange={field.onChange} {...rest} />;
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
});
