import type { ReactNode } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { Chips } from "../../ui/choice.tsx";
import { Column } from "../../ui/layout.tsx";
import { TextField } from "../../ui/text-field.tsx";

interface Props<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
  label: string;
  /** Offered as chips, to save typing. */
  common: string[];
}

export function ReasonField<Values extends FieldValues>({
  common,
  ...props
}: Props<Values>): ReactNode {
  const { value, onChange } = useController(props).field;
  const options = common.map((reason) => ({ value: reason, label: reason }));
  return (
    <Column gap="s">
      <TextField {...props} multiline submitBehavior="blurAndSubmit" enterKeyHint="done" />
      <Chips options={options} value={value} onChange={onChange} />
    </Column>
  );
}
