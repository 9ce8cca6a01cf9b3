import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

/** @import { ComponentRef, ReactNode, Ref } from 'react' */

/** @typedef {ComponentRef<typeof View>} Box */

/** A scrolling screen provides the function that brings a part of it into view. */
export const RevealContext = createContext(/** @type {(box: Box) => void} */ (() => {}));

/**
 * A form focuses its first field with a fault. One that takes no typing is scrolled to instead.
 * @param {{fieldRef: Ref<{focus(): void}>, children: ReactNode}} props
 */
export function Revealable({ fieldRef, children }) {
  const reveal = useContext(RevealContext);
  const box = useRef(/** @type {Box | null} */ (null));
  useImperativeHandle(fieldRef, () => ({ focus: () => box.current && reveal(box.current) }));
  return (
    <View ref={box} collapsable={false}>
      {children}
    </View>
  );
}
