declare module 'react-native-check-box' {
  import type { ComponentType, ReactElement } from 'react';

  const CheckBox: ComponentType<{
    isChecked: boolean;
    onClick: () => void;
    disabled?: boolean;
    checkedImage?: ReactElement;
    unCheckedImage?: ReactElement;
  }>;
  export default CheckBox;
}
