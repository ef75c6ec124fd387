import type { AccessibilityProps } from 'react-native';

/** Props that offer a gesture's effect to screen readers as a custom action named `label`. */
export function createAccessibilityAction(label: string, onAction: () => void): AccessibilityProps {
  return {
    accessibilityActions: [{ name: label, label }],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === label) onAction();
    },
  };
}
