import { Alert, type AlertButton } from "react-native";
import type { Dialogs } from "../device.ts";

export const dialogs: Dialogs = {
  confirm({ title, message, confirmLabel, cancelLabel, destructive }) {
    return new Promise((resolve) => {
      const buttons: AlertButton[] = [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: destructive ? "destructive" : "default",
          onPress: () => resolve(true),
        },
      ];
      // Android's back button, or a tap outside, closes the dialog with no button pressed.
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
    });
  },
};
