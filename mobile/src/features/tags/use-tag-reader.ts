import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { NfcProblem } from "../../device/device.ts";
import { useServices } from "../../services-context.ts";
import { useWhileInView } from "../../ui/use-while-in-view.ts";

export interface TagReader {
  state: "idle" | "reading" | NfcProblem;
  /** Resolves to the tag's UID, or to null if none was read. */
  read: () => Promise<string | null>;
  cancel: () => void;
}

export function useTagReader(): TagReader {
  const { t } = useTranslation();
  const { nfc } = useServices().device;
  const [state, setState] = useState<TagReader["state"]>("idle");
  const currentRead = useRef<AbortController>(null);

  const cancel = useCallback(() => {
    currentRead.current?.abort();
    setState("idle");
  }, []);

  // Android's read has no timeout, and would otherwise outlive the screen.
  useWhileInView(useCallback(() => cancel, [cancel]));

  async function read(): Promise<string | null> {
    cancel();
    currentRead.current = new AbortController();
    const { signal } = currentRead.current;
    setState("reading");

    const tag = await nfc.readTag(t("nfc.prompt"), signal);
    const { result } = tag;
    if (!signal.aborted) setState(result === "read" || result === "cancelled" ? "idle" : result);
    return result === "read" ? tag.uid : null;
  }

  return { state, read, cancel };
}
