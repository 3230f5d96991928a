import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Sharing } from "../device.ts";

// A slash would name a folder. The library leaves [ ] | ^ unescaped, and Android refuses such a
// URL. Windows, where the file may end up, refuses the rest.
const UNSAFE_IN_FILE_NAME = /[/[\]|^\\:*?"<>]/g;

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, bytes }) {
    // The file stays in the cache, since the receiving app may read it after the sheet has closed.
    const file = new File(Paths.cache, name.replace(UNSAFE_IN_FILE_NAME, "-"));
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
