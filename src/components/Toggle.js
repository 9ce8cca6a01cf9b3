import { useController } from 'react-hook-form';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';
import { colors, TARGET } from './theme';

/** @import { FieldValues } from 'react-hook-form' */
/** @import { FieldProps } from './TextField' */

/**
 * The platform's switch. Its label can be tapped too.
 * @param {{label: string, spokenLabel?: string, hint?: string, value: boolean, onChange: (value: boolean) => unknown, disabled?: boolean}} props
 */
export function Toggle({ label, spokenLabel = label, hint, value, onChange, disabled }) {
  return (
    <Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => disabled || onChange(!value)}
        style={styles.label}
      >
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Pressable>
      <Switch
        aria-label={spokenLabel}
        value={value}
        disabled={disabled}
        onValueChange={(next) => void onChange(next)}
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
